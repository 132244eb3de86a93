import {
  collection,
  documentId,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { parseTemplateItems } from './schemas';

const ITEMS_PER_REQUEST = 1000;
const PAGE_TIMEOUT_MS = 60000;

export function createTemplateApi({ firestore, sendUserRequest }) {
  function buildItemQuery({ templateId, templateVersion }, ...constraints) {
    return query(
      collection(firestore, 'templates', templateId, 'items'),
      // A spreadsheet import often stores the version as text.
      where('version', 'in', [templateVersion, String(templateVersion)]),
      ...constraints,
    );
  }

  return {
    async countTemplateItems(template) {
      const snapshot = await sendUserRequest(() =>
        getCount(buildItemQuery(template)),
      );
      return snapshot.data().count;
    },

    /** Resolves with the page after `afterItemId`, or with the first page. */
    async fetchTemplatePage(template, afterItemId) {
      const cursor = afterItemId ? [startAfter(afterItemId)] : [];
      const pageQuery = buildItemQuery(
        template,
        orderBy(documentId()),
        ...cursor,
        limit(ITEMS_PER_REQUEST),
      );
      const { docs } = await sendUserRequest(
        () => getDocs(pageQuery),
        PAGE_TIMEOUT_MS,
      );
      return {
        lastItemId: docs.at(-1)?.id,
        parseItems: () =>
          parseTemplateItems(
            docs.map(snapshot => ({ id: snapshot.id, data: snapshot.data() })),
          ),
        isLastPage: docs.length < ITEMS_PER_REQUEST,
      };
    },
  };
}
