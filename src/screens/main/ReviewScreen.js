import { TakeBackButton } from '../../components/account/TakeBackButton';
import { useSignStamp } from '../../components/hooks/useSignStamp';
import { BottomBar } from '../../components/layout/BottomBar';
import { LocationCard } from '../../components/signing/LocationCard';
import { SignatureCard } from '../../components/signing/SignatureCard';
import { SummaryCard } from '../../components/signing/SummaryCard';
import { ConflictBanner } from '../../components/sync/ConflictBanner';
import { Button } from '../../components/ui/Button';
import { PenLineIcon } from '../../components/ui/icons';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { useIsCustomerMode } from '../../contexts/account-context';
import { useWork } from '../../contexts/work-context';
import { canFinish } from '../../lib/audit/progress';
import {
  isSignatureComplete,
  SIGNER_ROLES,
  SIGNING_STATEMENT,
} from '../../lib/audit/signature';

/** Returns what still prevents signing, in the auditor's words, or null. */
function describeBlocker({ view, roles, isWorkComplete, signStamp }) {
  if (!view.isEditable) return 'This audit can no longer be changed.';
  if (!isWorkComplete)
    return 'Some items are not complete. Go back to the list.';
  const { signatures } = view.localAudit;
  const role = roles.find(
    signerRole => !isSignatureComplete(signatures[signerRole]),
  );
  if (role)
    return `The ${role}'s ${signatures[role].pathData === '' ? 'signature' : 'printed name'} is missing.`;
  return signStamp ? null : 'Waiting for the location, for at most 30 seconds.';
}

export function ReviewScreen({ navigation, view }) {
  const isCustomerMode = useIsCustomerMode();
  const signStamp = useSignStamp();
  const signAudit = useWork(state => state.signAudit);
  const isWorkComplete = useWork(
    state => canFinish(state.progress) && !state.pendingEvidenceKind,
  );
  const roles = isCustomerMode ? ['customer'] : SIGNER_ROLES;
  const blocker = describeBlocker({ view, roles, isWorkComplete, signStamp });

  function signAndOpenReport() {
    signAudit(signStamp);
    const params = { auditId: view.id };
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      routes: [
        tabsRoute,
        { name: 'AuditDetail', params },
        { name: 'Report', params },
      ],
    });
  }

  return (
    <>
      <ScrollBody>
        <ConflictBanner view={view} />
        <SummaryCard />
        <LocationCard audit={view.audit} signStamp={signStamp} />
        <Text>{SIGNING_STATEMENT}</Text>
        {view.isEditable &&
          roles.map(role => (
            <SignatureCard
              key={role}
              signerRole={role}
              signature={view.localAudit.signatures[role]}
            />
          ))}
      </ScrollBody>
      <BottomBar hint={blocker}>
        {isCustomerMode ? (
          <TakeBackButton variant="primary" label="Hand back to auditor" />
        ) : (
          <Button
            testID="sign"
            icon={PenLineIcon}
            label="Sign and create report"
            disabled={blocker !== null}
            onPress={signAndOpenReport}
          />
        )}
      </BottomBar>
    </>
  );
}
