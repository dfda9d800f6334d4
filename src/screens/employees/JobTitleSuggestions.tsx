import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/ui';
import { suggestJobTitles } from '../../domain/employeeRoster';
import { selectJobTitles, useAppSelector } from '../../store';
import { spacing } from '../../styles';

const MAX_SUGGESTION_COUNT = 8;

interface JobTitleSuggestionsProps {
  query: string;
  onSelect: (jobTitle: string) => void;
}

export function JobTitleSuggestions({ query, onSelect }: JobTitleSuggestionsProps) {
  const suggestions = suggestJobTitles(useAppSelector(selectJobTitles), query);
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(jobTitle => (
        <Chip key={jobTitle} label={jobTitle} onPress={() => onSelect(jobTitle)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -spacing.gutter, marginTop: -spacing.sm },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
