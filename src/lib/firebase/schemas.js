/** Turns what planners enter into clean values. No other layer checks again. */
import { parseISO } from 'date-fns/parseISO';
import { Timestamp } from 'firebase/firestore/lite';
import * as z from 'zod/mini';
import { MAX_CHOICE_COUNT } from '../audit/limits';
import { AppError } from '../errors';

const DECIMAL_TEXT = /^[+-]?\d+(\.\d+)?$/;
const ISO_TIME_WITH_OFFSET =
  /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)$/;
const TYPE_ALIASES = { on_site: 'onsite', self_audit: 'self' };
const STATUS_ALIASES = { canceled: 'cancelled' };

/** Trims text, and maps null and blank text to undefined. */
function cleanValue(value) {
  const trimmedValue = typeof value === 'string' ? value.trim() : value;
  return trimmedValue === '' || trimmedValue === null
    ? undefined
    : trimmedValue;
}

/** A field that `convert` cleans and `schema` checks. Required without a default. */
function defineField(convert, schema, defaultValue) {
  const convertValue = value => {
    const cleanedValue = cleanValue(value);
    return cleanedValue === undefined ? defaultValue : convert(cleanedValue);
  };
  const input = z.prefault(z.transform(convertValue), null);
  return z.pipe(input, defaultValue === null ? z.nullable(schema) : schema);
}

function convertToText(value) {
  return typeof value === 'number' || typeof value === 'boolean'
    ? String(value)
    : value;
}

function convertToNumber(value) {
  return typeof value === 'string' && DECIMAL_TEXT.test(value)
    ? Number(value)
    : value;
}

// A coordinate has no thousands, so a comma in it is a decimal separator.
function convertToCoordinate(value) {
  return convertToNumber(
    typeof value === 'string' ? value.replace(',', '.') : value,
  );
}

function convertToMillis(value) {
  if (value instanceof Timestamp) return Math.round(value.toMillis());
  return ISO_TIME_WITH_OFFSET.test(value) ? parseISO(value).getTime() : NaN;
}

function defineEnum(values, aliases) {
  const convertToKeyword = value => {
    const keyword = String(value).toLowerCase().replace(/[ -]/g, '_');
    return aliases[keyword] ?? keyword;
  };
  return defineField(convertToKeyword, z.enum(values));
}

function defineCoordinate(maxDegrees) {
  const schema = z.number().check(z.gte(-maxDegrees), z.lte(maxDegrees));
  return defineField(convertToCoordinate, schema, null);
}

const defineText = defaultValue =>
  defineField(convertToText, z.string(), defaultValue);
const defineFlag = defaultValue =>
  defineField(String, z.stringbool(), String(defaultValue));

const statusSchema = defineEnum(
  [
    'assigned',
    'accepted',
    'declined',
    'in_progress',
    'signed',
    'synced',
    'cancelled',
  ],
  STATUS_ALIASES,
);

const auditSchema = z
  .object({
    auditorId: defineText(),
    clientName: defineText(),
    siteAddress: defineText(null),
    siteLat: defineCoordinate(90),
    siteLng: defineCoordinate(180),
    remoteInfo: defineText(null),
    type: defineEnum(['onsite', 'remote', 'self'], TYPE_ALIASES),
    scheduledStart: defineField(convertToMillis, z.number()),
    scheduledEnd: defineField(convertToMillis, z.number()),
    templateId: defineField(
      convertToText,
      z.string().check(z.regex(/^[^/]+$/)),
    ),
    templateVersion: defineField(convertToNumber, z.int()),
    status: statusSchema,
    declineReason: defineText(null),
    runId: defineText(null),
    startedAt: defineField(convertToMillis, z.number(), null),
  })
  .check(
    z.refine(audit => audit.scheduledEnd >= audit.scheduledStart, {
      path: ['scheduledEnd'],
    }),
  );

// What the app can still use of an audit that fails auditSchema.
const invalidAuditSchema = z.object({
  clientName: z.catch(defineText(null), null),
  status: z.catch(statusSchema, null),
  runId: z.catch(defineText(null), null),
});

const choiceSchema = z.object({
  code: defineText(),
  label: defineText(),
  requiresComment: defineFlag(false),
  requiresPhoto: defineFlag(false),
});

const itemFieldsSchema = z.object({
  section: defineText('General'),
  order: defineField(convertToNumber, z.number(), Number.MAX_SAFE_INTEGER),
  title: defineText(),
  ref: defineText(null),
  instruction: defineText(''),
  mandatory: defineFlag(true),
});

const templateItemSchema = z.extend(itemFieldsSchema, {
  choices: z
    .array(choiceSchema)
    .check(z.minLength(1), z.maxLength(MAX_CHOICE_COUNT)),
});

const auditorSchema = z.object({
  displayName: z.catch(defineText(null), null),
  role: defineEnum(['auditor'], {}),
});

/** Never throws: an unreadable audit names its `invalidField` and still lists. */
export function parseAudit(id, data) {
  const result = auditSchema.safeParse(data);
  if (result.success) return { id, ...result.data };
  const [invalidField] = result.error.issues[0].path;
  return { id, ...invalidAuditSchema.parse(data), invalidField };
}

function parseItem(schema, id, data) {
  const result = schema.safeParse(data);
  if (result.success) return { id, ...result.data };

  const [{ path, code }] = result.error.issues;
  const field = path.join('.');
  const message = `Template item ${id} has an invalid ${field}: ${code}`;
  const details = {
    itemName: String(cleanValue(data.title) ?? cleanValue(data.ref) ?? id),
    field,
  };
  if (field !== 'choices') throw new AppError('invalid_item', message, details);
  throw new AppError(
    code === 'too_big' ? 'too_many_choices' : 'no_choices',
    message,
    details,
  );
}

/**
 * `documents` hold `{ id, data }`. A stock list repeats its choices on every
 * unit, so each distinct list is parsed once and shared.
 */
export function parseTemplateItems(documents) {
  const choicesByJson = new Map();
  return documents.map(({ id, data }) => {
    const choicesJson = JSON.stringify(data.choices);
    const choices = choicesByJson.get(choicesJson);
    if (choices) return { ...parseItem(itemFieldsSchema, id, data), choices };
    const item = parseItem(templateItemSchema, id, data);
    choicesByJson.set(choicesJson, item.choices);
    return item;
  });
}

/** Returns null unless `data` is the record of an auditor. */
export function parseAuditor(data) {
  return auditorSchema.safeParse(data).data ?? null;
}
