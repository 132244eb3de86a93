import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import {
  connectEmulators,
  FIREBASE_CONFIG,
  TEST_PORTS,
} from '../../dev/emulator-project.mjs';
import { createAuditor, planAudit } from '../support/back-office';
import { buildItems, NEEDS_PHOTO } from '../support/templates';
import { readFile } from './support/native-file-system';
import { expoModules } from './support/native-modules';
import { loadPhoneEntry } from './support/phone-entry';

const WAIT_OPTIONS = { timeout: 30000 };
const JOURNEY_TIMEOUT_MS = 300000;

const findText = text => screen.findByText(text, {}, WAIT_OPTIONS);
const findById = testId => screen.findByTestId(testId, {}, WAIT_OPTIONS);

async function pressWhenEnabled(testId) {
  await waitFor(
    () => expect(screen.getByTestId(testId)).toBeEnabled(),
    WAIT_OPTIONS,
  );
  await act(async () => fireEvent.press(screen.getByTestId(testId)));
}

async function drawDot(role) {
  const { gesture } = within(
    await findById(`signature-card-${role}`),
  ).UNSAFE_getByType(GestureDetector).props;
  await act(async () =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, x: 50, y: 50 },
      { state: State.END },
    ]),
  );
}

test(
  "the phone entry's services carry an audit from sign-in to a shared report",
  async () => {
    const auditor = await createAuditor();
    const audit = await planAudit(auditor, {
      clientName: 'Café Lumière',
      items: buildItems(1),
    });
    const Root = loadPhoneEntry(FIREBASE_CONFIG);
    const { firebase } = Root().props.services;
    connectEmulators(firebase, TEST_PORTS);
    render(<Root />);

    fireEvent.changeText(await findById('email'), auditor.email);
    fireEvent.changeText(await findById('password'), auditor.password);
    for (const testId of [
      'sign-in',
      `audit-row-${audit.id}`,
      'download',
      'start',
      'item-row-item-0',
      `choice-item-0-${NEEDS_PHOTO}`,
    ]) {
      await pressWhenEnabled(testId);
    }
    fireEvent.press(await findText('Take photo'));
    await findById('photo');
    fireEvent.press(await findText('Attach file'));
    await findText('Unnamed file');
    await pressWhenEnabled('back');
    await pressWhenEnabled('finish');
    await drawDot('auditor');
    await drawDot('customer');
    fireEvent.changeText(await findById('printed-name-customer'), 'Sam Carter');
    await pressWhenEnabled('sign');

    fireEvent(await findById('report-loading'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 600 } },
    });
    const pdfView = await waitFor(
      () => screen.UNSAFE_getByType('Pdf'),
      WAIT_OPTIONS,
    );
    expect(pdfView.props.style).toMatchObject({ width: 390, height: 600 });
    expect(readFile(pdfView.props.source.uri).toString()).toContain(
      'Café Lumière',
    );
    await findText('Files only on this phone');
    await pressWhenEnabled('share');
    expect(expoModules.ExpoSharing.shareAsync).toHaveBeenCalledWith(
      pdfView.props.source.uri,
      expect.anything(),
    );
    expect(await audit.readStatus()).toBe('signed');
    expect(await audit.readRecords('attachments')).toHaveLength(2);
    await deleteApp(firebase.auth.app);
  },
  JOURNEY_TIMEOUT_MS,
);
