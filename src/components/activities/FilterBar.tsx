import { MAX_NAME_LENGTH } from '@waypost/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActivityListState } from '../../hooks/useActivityList';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { createStyleHook } from '../../theme/createStyleHook';
import { IconButton } from '../ui/IconButton';
import { Input } from '../ui/Input';
import { DateChip } from './DateChip';
import { ProjectFilter } from './ProjectFilter';

type FilterBarProps = Pick<
  ActivityListState,
  'filters' | 'projects' | 'changeFilters'
>;

export function FilterBar({
  filters,
  projects,
  changeFilters,
}: FilterBarProps) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const styles = useStyles();
  const today = useToday();
  const { searchText, projectId, startDate } = filters;
  return (
    <View style={styles.bar}>
      <View style={styles.searchRow}>
        <Input
          icon="magnify"
          aria-label={t('activities.list.search')}
          placeholder={t('activities.list.search')}
          value={searchText}
          onChangeText={text => changeFilters({ searchText: text })}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          containerStyle={styles.search}
          style={styles.searchInput}
        />
        {searchText !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('activities.list.clearSearch')}
              onPress={() => changeFilters({ searchText: '' })}
            />
          </View>
        )}
      </View>
      <View style={styles.chips}>
        <ProjectFilter
          projects={projects}
          projectId={projectId}
          onChange={id => changeFilters({ projectId: id })}
        />
        <View style={styles.date}>
          <DateChip
            label={
              startDate
                ? formatRelativeDate(startDate)
                : t('activities.list.anyDate')
            }
            trailingIcon={startDate ? undefined : 'chevron-down'}
            isSelected={startDate !== null}
            picker={{
              date: startDate ?? today,
              onSelect: date => changeFilters({ startDate: date }),
            }}
          />
          {startDate && (
            <IconButton
              icon="close"
              color="textMuted"
              label={t('activities.list.clearDate')}
              onPress={() => changeFilters({ startDate: null })}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, spacing, controlHeights }) => ({
  bar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  searchRow: { justifyContent: 'center' },
  search: {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.surfaceVariant,
  },
  searchInput: {
    minHeight: controlHeights.touchTarget,
    paddingEnd: controlHeights.touchTarget,
  },
  clearButton: { position: 'absolute', end: 0 },
  chips: { flexDirection: 'row', gap: spacing.sm },
  date: { flexDirection: 'row', maxWidth: '60%' },
}));
