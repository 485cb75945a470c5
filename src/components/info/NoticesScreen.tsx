import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import notices from '../../../assets/notices.json';
import { joinPhrases } from '../../i18n/format';
import { SCREEN_MARGIN } from '../../theme/dimensions';
import { LinkRow } from '../ui/LinkRow';
import { List } from '../ui/List';
import { PageFrame, PageTitle } from '../ui/Page';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const SHEET_HEIGHT = 640;

type PackageNotice = (typeof notices.packages)[number];

export function NoticesScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [openNotice, setOpenNotice] = useState<PackageNotice | null>(null);
  return (
    <PageFrame>
      <List
        data={notices.packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={({ item }) => (
          <View className="mb-2 rounded-card bg-surface px-4">
            <LinkRow
              label={item.name}
              value={joinPhrases(item.version, item.license)}
              onPress={() => setOpenNotice(item)}
            />
          </View>
        )}
        bottomInset={insets.bottom + SCREEN_MARGIN}
        ListHeaderComponent={
          <View className="pb-4 pt-1">
            <PageTitle title={t('notices.title')} subtitle={t('notices.intro')} />
          </View>
        }
      />
      {openNotice && (
        <Sheet
          title={openNotice.name}
          height={SHEET_HEIGHT}
          onClose={() => setOpenNotice(null)}
          renderContent={() => (
            <Text variant="secondary" color="muted">
              {notices.texts[openNotice.textIndex]}
            </Text>
          )}
        />
      )}
    </PageFrame>
  );
}
