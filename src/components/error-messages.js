import { formatNumber } from '../lib/audit/format';
import {
  MAX_ATTACHMENT_COUNTS,
  MAX_CHOICE_COUNT,
  MAX_ITEM_COUNT,
} from '../lib/audit/limits';

const ASK_PLANNER = 'Ask your planner to correct it.';

const MESSAGES = {
  unreachable:
    'The server could not be reached. Check your connection and try again.',
  server_error: 'The server had a problem. Try again in a moment.',
  permission_denied:
    'The server refused this. If it happens again, ask your planner.',
  audit_changed:
    'This audit has just been changed elsewhere. Check it and try again.',

  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'Wrong e-mail or password.',
  account_disabled: 'This account is disabled. Ask your planner.',
  account_replaced:
    'This e-mail address now belongs to a different account. Ask your planner.',
  not_an_auditor: 'This account is not set up as an auditor. Ask your planner.',
  too_many_attempts:
    'Too many attempts. Wait a few minutes, or reset your password.',
  wrong_pin: 'Wrong PIN.',
  pin_locked: 'Too many wrong PINs. Use the account password.',

  storage_failed:
    'This could not be saved on the phone. Free some space and try again.',
  newer_format:
    'Your audits were saved by a newer version of Stockwalk. Update the app to open them.',
  read_only: 'This audit can no longer be changed.',

  empty_template: ({ templateVersion }) =>
    `Template version ${templateVersion} has no items. ${ASK_PLANNER}`,
  too_many_items: ({ itemCount }) =>
    `This audit has ${formatNumber(itemCount)} items, and the limit is ${formatNumber(MAX_ITEM_COUNT)}. Ask your planner to split it.`,
  no_choices: ({ itemName }) =>
    `The item “${itemName}” has no choices. ${ASK_PLANNER}`,
  too_many_choices: ({ itemName }) =>
    `The item “${itemName}” has more than ${MAX_CHOICE_COUNT} choices. ${ASK_PLANNER}`,
  invalid_item: ({ itemName, field }) =>
    `The field “${field}” of the item “${itemName}” cannot be read. ${ASK_PLANNER}`,
  template_changed: 'The items changed during the download. Try again.',

  camera_refused:
    'Camera access is off. Allow it in Settings to take photos and scan codes.',
  camera_failed:
    'The camera did not start. Close other apps that use it and try again.',
  photo_lost:
    'Stockwalk was closed while the camera was open. Take the photo again.',
  photo_not_saved:
    'The photo was not saved. Free some space and take it again.',
  photo_limit: `Limit reached: ${MAX_ATTACHMENT_COUNTS.photo} photos per item.`,
  file_limit: `Limit reached: ${MAX_ATTACHMENT_COUNTS.file} files per item.`,
  file_too_large: 'File too large (max 20 MB)',
  file_type: 'Only PDF and image files can be attached.',
  file_unreadable:
    'The file is empty or could not be copied. Check that it is on the phone and that there is free space.',

  signature_too_long: 'This pad is full. Clear it and sign again.',
  not_ready_to_sign: 'An answer or a signature is still missing.',
  print_failed:
    'The PDF could not be created. Close other apps, check the free space and try again.',
  share_failed: 'The share sheet did not open. Try again.',
  link_failed: 'No app on this phone can open that link.',
  media_failed: 'The file storage could not be reached.',
  signed_data_lost:
    'Some signed answers can no longer be read on this phone. Share the PDF with your planner.',
};

export function getErrorMessage(error) {
  const message = MESSAGES[error.code] ?? 'Something went wrong. Try again.';
  return typeof message === 'function' ? message(error.details) : message;
}
