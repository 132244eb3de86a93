import { useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { AnswerForm } from '../../components/items/AnswerForm';
import { ItemHeading } from '../../components/items/ItemHeading';
import { ItemNavigationBar } from '../../components/items/ItemNavigationBar';
import { ItemStatusBar } from '../../components/items/ItemStatusBar';
import { ConflictBanner } from '../../components/sync/ConflictBanner';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useWorkStore } from '../../contexts/work-context';
import {
  findNextUnansweredPosition,
  listItemSequence,
} from '../../lib/audit/item-filter';

/** The route's `origin` is how the item was reached: 'list', 'search' or 'scan'. */
export function ItemScreen({ navigation, route, view }) {
  const { origin } = route.params;
  const workStore = useWorkStore();
  const scrollRef = useRef(null);
  // Fixed on opening: an item stays in the sequence after it is answered.
  const [itemIndexes] = useState(() =>
    listItemSequence(workStore.getState(), route.params),
  );
  const [position, setPosition] = useState(() =>
    itemIndexes.indexOf(route.params.itemIndex),
  );
  const itemIndex = itemIndexes[position];
  const { checklist, answerPages } = workStore.getState();
  const item = checklist.items[itemIndex];
  const unansweredPosition = findNextUnansweredPosition(
    answerPages,
    itemIndexes,
    position,
  );
  const mainAction =
    origin === 'list' && unansweredPosition === null ? 'end' : origin;

  function moveToPosition(nextPosition) {
    scrollRef.current.scrollTo({ y: 0, animated: false });
    setPosition(nextPosition);
  }

  const stepPosition = useLatestCallback(offset =>
    moveToPosition(position + offset),
  );
  const runMainAction = useLatestCallback(() => {
    if (mainAction === 'list') {
      moveToPosition(unansweredPosition);
    } else if (mainAction === 'search') {
      navigation.popTo('ItemList', {
        auditId: view.id,
        searchRequest: { query: '' },
      });
    } else {
      navigation.goBack();
    }
  });

  return (
    <>
      <ItemStatusBar
        item={item}
        itemIndex={itemIndex}
        position={position}
        itemCount={itemIndexes.length}
        isEditable={view.isEditable}
      />
      <ScrollBody scrollRef={scrollRef}>
        <ConflictBanner view={view} />
        <ItemHeading item={item} />
        <AnswerForm view={view} item={item} itemIndex={itemIndex} />
      </ScrollBody>
      <ItemNavigationBar
        mainAction={mainAction}
        hasPrevious={position > 0}
        hasNext={position < itemIndexes.length - 1}
        onStep={stepPosition}
        onMainPress={runMainAction}
      />
    </>
  );
}
