import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Users from 'lucide-react-native/icons/users';
import { type ComponentRef, type ReactElement, use, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SpecialtyGrade } from '../../domain/grade';
import type { Availability } from '../../domain/riderEvidence';
import type { Product, Station } from '../../domain/station';
import { listAnswers } from '../../domain/submission/answers';
import { useStoreValue } from '../../hooks/useAppContext';
import { DOUBLE_TAP_GUARD_MS } from '../../hooks/useDoubleTapGuard';
import { useRiderEvidence } from '../../hooks/useRiderEvidence';
import { useSubmitAnswer } from '../../hooks/useSubmitAnswer';
import { capitalize, joinPhrases } from '../../i18n/format';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { RevealViewContext } from '../ui/PageScrollView';
import { Text } from '../ui/Text';
import { NextNearestStation } from './NextNearestStation';
import { UnsentNotice } from './UnsentNotice';

const ANSWERS = [
  { kind: 'available', icon: ThumbsUp },
  { kind: 'unavailable', icon: CircleSlash },
] as const;

interface Props {
  station: Station;
  product: Product & { grade: SpecialtyGrade };
}

/** What riders last said of `product`, and the user's two possible answers. */
export function RiderEvidence({ station, product }: Props): ReactElement {
  const { t } = useTranslation();
  const evidence = useRiderEvidence(station, product);
  const submitAnswer = useSubmitAnswer(station, product);
  const latestSubmission = useStoreValue(
    'outbox',
    (state) => listAnswers(state.submissions, station.id, product)[0]?.submission,
  );
  const selectedKind = evidence?.isOwn && evidence.ageDays === 0 ? evidence.kind : null;
  const isUnavailable = evidence?.kind === 'unavailable';
  const color = isUnavailable ? 'warning' : 'muted';
  const revealView = use(RevealViewContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);

  async function handleAnswer(kind: Availability): Promise<void> {
    await submitAnswer(kind);
    if (kind !== 'unavailable') return;
    // Shows the next nearest station, late enough that its button cannot take a double tap.
    setTimeout(() => viewRef.current && revealView(viewRef.current), DOUBLE_TAP_GUARD_MS);
  }

  return (
    <View ref={viewRef} collapsable={false} className="gap-2.5 py-3.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={Users} color={color} size={16} />
        <Text variant={isUnavailable ? 'emphasis' : 'secondary'} color={color} className="flex-1">
          {evidence ? capitalize(evidence.text) : t('evidence.prompt')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {ANSWERS.map(({ kind, icon }) => {
          const isSelected = kind === selectedKind;
          const label = t(`evidence.answer.${kind}`);
          return (
            <Button
              key={kind}
              variant={isSelected ? 'primary' : 'tonal'}
              icon={isSelected ? Check : icon}
              label={label}
              accessibilityLabel={joinPhrases(
                `${label}: ${product.productName}`,
                isSelected && t('evidence.selected'),
              )}
              onPress={() => void handleAnswer(kind)}
              className="grow"
            />
          );
        })}
      </View>
      {latestSubmission?.status === 'failed' && <UnsentNotice submission={latestSubmission} />}
      {selectedKind === 'unavailable' && <NextNearestStation station={station} product={product} />}
    </View>
  );
}
