import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useWork } from '../../contexts/work-context';
import { formatCount, formatNumber } from '../../lib/audit/format';
import {
  describeEvidenceCounts,
  summarizeAnswers,
} from '../../lib/audit/summary';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { commonStyles } from '../ui/common-styles';
import { Text } from '../ui/Text';

// The rest opens on request, so the pads stay near on any size of audit.
const COLLAPSED_LABEL_COUNT = 8;
const COLLAPSED_SECTION_COUNT = 3;

function describeLabelCounts(labelCounts) {
  return labelCounts
    .map(({ label, count }) => `${label}: ${formatNumber(count)}`)
    .join(' · ');
}

export const SummaryCard = memo(function SummaryCard() {
  const checklist = useWork(state => state.checklist);
  const answerPages = useWork(state => state.answerPages);
  const summary = useMemo(
    () => summarizeAnswers({ checklist, answerPages }),
    [checklist, answerPages],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const labelCounts = isExpanded
    ? summary.labelCounts
    : summary.labelCounts.slice(0, COLLAPSED_LABEL_COUNT);
  const sections = isExpanded
    ? summary.sections
    : summary.sections.slice(0, COLLAPSED_SECTION_COUNT);
  const isExpandable =
    summary.labelCounts.length > COLLAPSED_LABEL_COUNT ||
    summary.sections.length > COLLAPSED_SECTION_COUNT;

  return (
    <Card
      testID="summary"
      title={`Summary of ${formatCount(summary.itemCount, 'item')}`}
    >
      {labelCounts.map(({ label, count }, index) => (
        <View key={index} style={commonStyles.row}>
          <Text style={commonStyles.fill}>{label}</Text>
          <Text variant="cardTitle">{formatNumber(count)}</Text>
        </View>
      ))}
      <Text variant="caption">{describeEvidenceCounts(summary)}</Text>
      {summary.sections.length > 1 &&
        sections.map(section => (
          <View key={section.name}>
            <Text variant="label">{section.name}</Text>
            <Text variant="caption">
              {describeLabelCounts(section.labelCounts)}
            </Text>
          </View>
        ))}
      {isExpandable && (
        <Button
          variant="ghost"
          label={isExpanded ? 'Show less' : 'Show the whole summary'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
});
