import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { OpeningHours, Station } from '../../domain/station';
import { useCopyText } from '../../hooks/useCopyText';
import { useHoursNote } from '../../hooks/useHoursNote';
import { capitalize, formatAddress, formatPhone } from '../../i18n/format';
import { formatOpeningHours } from '../../i18n/formatHours';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const ROW_CLASSES = 'flex-row items-center gap-2.5';

/** The station's address, listed hours and phone number. */
export function ContactDetails({ station }: { station: Station }): ReactElement {
  const { t } = useTranslation();
  const address = formatAddress(station);
  return (
    <View className="-my-3 px-1">
      {address !== '' && <CopyRow icon={MapPin} text={address} hint={t('station.copyAddress')} />}
      {station.openingHours && <HoursRow openingHours={station.openingHours} />}
      {station.phone === null ? (
        <View className={`min-h-12 ${ROW_CLASSES}`}>
          <RowContent icon={PhoneOff} text={t('station.noPhone')} />
        </View>
      ) : (
        <CopyRow icon={Phone} text={formatPhone(station.phone)} hint={t('station.copyPhone')} />
      )}
    </View>
  );
}

interface RowProps {
  icon: LucideIcon;
  text: string;
}

function RowContent({ icon, text }: RowProps): ReactElement {
  return (
    <>
      <Icon icon={icon} color="muted" size={16} />
      <Text variant="secondary" color="muted" className="flex-1">
        {text}
      </Text>
    </>
  );
}

function CopyRow({ icon, text, hint }: RowProps & { hint: string }): ReactElement {
  const copyText = useCopyText();
  return (
    <Pressable
      role="button"
      accessibilityHint={hint}
      onPress={() => copyText(text)}
      className={`min-h-12 py-1 active:opacity-70 ${ROW_CLASSES}`}
    >
      <RowContent icon={icon} text={text} />
      <Icon icon={Copy} color="muted" size={16} />
    </Pressable>
  );
}

function HoursRow({ openingHours }: { openingHours: OpeningHours }): ReactElement {
  const { t } = useTranslation();
  const note = useHoursNote({ openingHours });
  const isAllDay = openingHours.opensAt === openingHours.closesAt;
  return (
    <View accessible className={ROW_CLASSES}>
      <Icon icon={Clock} color={note?.isWarning ? 'warning' : 'muted'} size={16} />
      <View className="flex-1">
        <Text variant="secondary" color="muted">
          {t(isAllDay ? 'hours.listedAllDay' : 'hours.listed', formatOpeningHours(openingHours, t))}
        </Text>
        {note?.isWarning && (
          <Text variant="emphasis" color="warning">
            {capitalize(note.text)}
          </Text>
        )}
      </View>
    </View>
  );
}
