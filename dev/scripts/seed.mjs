import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setLogLevel } from 'firebase/firestore/lite';
import { DEV_PORTS } from '../emulator-project.mjs';
import { createPlanner } from '../seed/planner.mjs';
import { buildAuditDocument, TEST_AUDITOR } from '../seed/sample-week.mjs';
import { runScript, UsageError } from './processes.mjs';

async function readTemplateFile(filePath) {
  let template;
  try {
    // TextDecoder drops the byte order mark that Windows editors write.
    template = JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new UsageError(
      `Cannot read ${filePath} as UTF-8 JSON: ${error.message}`,
    );
  }
  if (!Array.isArray(template?.items))
    throw new UsageError(`${filePath} has no "items" array.`);
  return template;
}

await runScript(async () => {
  const [fileArgument] = process.argv.slice(2);
  if (!fileArgument)
    throw new UsageError('Usage: npm run seed -- TEMPLATE_FILE.json');
  // npm runs scripts from the root, and keeps the caller's directory in INIT_CWD.
  const template = await readTemplateFile(
    path.resolve(process.env.INIT_CWD ?? '.', fileArgument),
  );

  setLogLevel('silent');
  const planner = createPlanner(DEV_PORTS);
  await planner.readDocument(`auditors/${TEST_AUDITOR.uid}`).catch(() => {
    throw new UsageError(
      'The emulators are not running. Start "npm run dev" first.',
    );
  });

  const [auditId, templateId] = [randomUUID(), randomUUID()];
  const clientName = template.name ?? path.parse(fileArgument).name;
  // Padded ids keep the file's sequence among items that have the same order.
  const items = template.items.map((item, index) => ({
    ...item,
    id: `item-${String(index + 1).padStart(5, '0')}`,
  }));
  await planner.publishTemplate({ templateId, version: 1, items });
  await planner.setDocument(
    `audits/${auditId}`,
    buildAuditDocument({ clientName, templateId }),
  );
  console.log(
    `Planned "${clientName}" with ${items.length} items for ${TEST_AUDITOR.email}, as audit ${auditId}.`,
  );
});
