import Bug from 'lucide-react-native/icons/bug';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Share2 from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/useAppContext';
import { useCopyFallback } from '../../hooks/useCopyFallback';
import { InfoRow } from '../ui/InfoRow';
import { LinkRow } from '../ui/LinkRow';
import { Page } from '../ui/Page';
import { Section } from '../ui/Section';

const TOPICS = [
  { key: 'location', icon: LocateFixed },
  { key: 'map', icon: MapIcon },
  { key: 'downloads', icon: CloudDownload },
  { key: 'reports', icon: Flag },
  { key: 'stored', icon: Smartphone },
  { key: 'otherApps', icon: Share2 },
  { key: 'diagnostics', icon: Bug },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('privacy.title')} subtitle={t('privacy.intro')}>
      <View className="gap-5 rounded-card bg-surface p-4">
        {TOPICS.map(({ key, icon }) => (
          <InfoRow
            key={key}
            icon={icon}
            title={t(`privacy.${key}.title`)}
            body={t(`privacy.${key}.body`)}
          />
        ))}
      </View>
      <PolicyLink />
    </Page>
  );
}

/** The server's page, which names its operator. */
function PolicyLink(): ReactElement {
  const { t, i18n } = useTranslation();
  const { linking, feedTransport } = useServices();
  const showCopyToast = useCopyFallback();
  const url = `${feedTransport.baseUrl}/privacy?lang=${i18n.language}`;

  function openPolicy(): void {
    linking.openWebPage(url).catch(() => showCopyToast(t('privacy.noBrowser', { url }), url));
  }

  return (
    <Section footer={t('privacy.policyNote')}>
      <LinkRow icon={ExternalLink} label={t('privacy.policy')} onPress={openPolicy} />
    </Section>
  );
}
