import { Fragment, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { matchesAllWords } from '../../lib/audit/text';
import { commonStyles } from '../ui/common-styles';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { ChoiceChip } from './ChoiceChip';

const MAX_UNFILTERED_CHOICE_COUNT = 8;
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Ignores the second half of a double tap on the row that opened the screen. */
function DoubleTapGuard({ children }) {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      {children}
      {isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** `selectionFooter` is shown right under the selected choice. */
export function ChoiceList({
  item,
  selectedIndex,
  selectionFooter,
  disabled,
  onSelect,
}) {
  const [filter, setFilter] = useState({ item, query: '' });
  const query = filter.item === item ? filter.query : '';
  const footerIndex = useDeferredValue(selectedIndex);
  const isMatch = ({ code, label }) =>
    query === '' || matchesAllWords(`${code} ${label}`, query);
  return (
    <>
      {item.choices.length > MAX_UNFILTERED_CHOICE_COUNT && (
        <SearchField
          label="Filter choices"
          value={query}
          onChangeText={text => setFilter({ item, query: text })}
        />
      )}
      <DoubleTapGuard>
        <View
          role="radiogroup"
          aria-label="Classification"
          style={commonStyles.stack}
        >
          {item.choices.map((choice, choiceIndex) => {
            const isSelected = choiceIndex === selectedIndex;
            return (
              (isSelected || isMatch(choice)) && (
                <Fragment key={choiceIndex}>
                  <ChoiceChip
                    itemId={item.id}
                    choice={choice}
                    choiceIndex={choiceIndex}
                    isSelected={isSelected}
                    disabled={disabled}
                    onSelect={onSelect}
                  />
                  {isSelected && choiceIndex === footerIndex && selectionFooter}
                </Fragment>
              )
            );
          })}
        </View>
      </DoubleTapGuard>
      {!item.choices.some(isMatch) && (
        <Text variant="caption">No choice matches this filter.</Text>
      )}
    </>
  );
}
