import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStoreValue } from '../../hooks/useAppContext';
import { SCREEN_MARGIN } from '../../theme/dimensions';
import { Button } from '../ui/Button';
import { List } from '../ui/List';
import { PageFrame, PageTitle } from '../ui/Page';
import { RemovalGuard } from '../ui/RemovalGuard';
import { StatusMessage } from '../ui/StatusMessage';
import { type ListedSubmission, SubmissionCard } from './SubmissionCard';

export function MyReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const submissions = useStoreValue('outbox', (state) => state.submissions).filter(
    (entry): entry is ListedSubmission => entry.status !== 'deleted',
  );
  return (
    <PageFrame>
      <RemovalGuard itemCount={submissions.length}>
        <List
          data={submissions}
          keyExtractor={({ localId }) => localId}
          renderItem={({ item }) => <SubmissionCard submission={item} />}
          bottomInset={insets.bottom + SCREEN_MARGIN}
          ListHeaderComponent={
            <View className="pb-4 pt-1">
              <PageTitle title={t('myReports.title')} subtitle={t('myReports.intro')} />
            </View>
          }
          ListEmptyComponent={
            <StatusMessage
              icon={Flag}
              title={t('myReports.empty')}
              detail={t('myReports.emptyDetail')}
            >
              <Button label={t('common.findStations')} onPress={() => router.dismissTo('/')} />
            </StatusMessage>
          }
        />
      </RemovalGuard>
    </PageFrame>
  );
}
