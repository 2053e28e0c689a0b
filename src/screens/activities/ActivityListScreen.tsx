import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityList } from '../../components/activities/ActivityList';
import { FilterBar } from '../../components/activities/FilterBar';
import { NoActivities } from '../../components/activities/NoActivities';
import { SyncBanner } from '../../components/activities/SyncBanner';
import { Avatar } from '../../components/ui/Avatar';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryView } from '../../components/ui/QueryView';
import { Screen, ScrollContent } from '../../components/ui/Screen';
import { TopBar } from '../../components/ui/TopBar';
import { Touchable } from '../../components/ui/Touchable';
import { useActivityList } from '../../hooks/useActivityList';
import { useUserContext } from '../../hooks/useUserContext';
import { createStyleHook } from '../../theme/createStyleHook';

function ProfileButton() {
  const { t } = useTranslation();
  const { user } = useUserContext();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('activities.list.signedInAs', { name: user.displayName })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      style={styles.profile}
    >
      <Avatar name={user.displayName} />
    </Touchable>
  );
}

export function ActivityListScreen() {
  const { t } = useTranslation();
  const list = useActivityList();
  const isFilterable =
    list.items.length > 0 || list.hasFilters || list.projects.length > 0;
  const noMatches = (
    <EmptyState
      icon="magnify"
      title={t('activities.list.noMatches.title')}
      message={t('activities.list.noMatches.message')}
      action={{
        label: t('activities.list.clearFilters'),
        onPress: list.clearFilters,
      }}
    />
  );
  return (
    <Screen
      header={
        <>
          <SyncBanner />
          <TopBar
            variant="tab"
            title={t('common.tabs.Activities')}
            trailing={<ProfileButton />}
          >
            {isFilterable && (
              <FilterBar
                filters={list.filters}
                projects={list.projects}
                changeFilters={list.changeFilters}
              />
            )}
          </TopBar>
        </>
      }
    >
      {list.items.length > 0 ? (
        <ActivityList list={list} />
      ) : (
        <ScrollContent>
          <QueryView query={list.query}>
            {() => (isFilterable ? noMatches : <NoActivities />)}
          </QueryView>
        </ScrollContent>
      )}
    </Screen>
  );
}

const useStyles = createStyleHook(({ controlHeights }) => ({
  profile: {
    width: controlHeights.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
