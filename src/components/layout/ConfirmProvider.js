import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmContext } from '../../contexts/confirm-context';
import { Button, ButtonRow } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);
  const confirm = useCallback(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          message={request.message}
          onDismiss={() => resolveRequest(false)}
        >
          <ButtonRow>
            <Button
              variant="secondary"
              label="Cancel"
              onPress={() => resolveRequest(false)}
            />
            <Button
              variant={request.confirmVariant ?? 'danger'}
              label={request.confirmLabel}
              onPress={() => resolveRequest(true)}
            />
          </ButtonRow>
        </Dialog>
      )}
    </ConfirmContext>
  );
}
