import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, FLOATING_SHADOW } from '../../theme/dimensions';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldHandle } from './TextField';

const MAX_QUERY_LENGTH = 80;

interface Props {
  ref?: Ref<TextFieldHandle>;
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  query: string;
  onQueryChange(query: string): void;
  /** The keyboard's Search key. */
  onSubmit?(): void;
  onFocus?(): void;
  autoFocus?: boolean;
}

export function SearchField({
  ref,
  label,
  placeholder = label,
  query,
  onQueryChange,
  onSubmit,
  onFocus,
  autoFocus,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="h-12 flex-1 flex-row items-center rounded-full border border-border bg-surface pl-3.5"
      style={FLOATING_SHADOW}
    >
      <Icon icon={Search} color="muted" />
      <TextField
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={query}
        onChangeText={onQueryChange}
        onSubmitEditing={onSubmit}
        onFocus={onFocus}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        className="h-12 min-w-0 flex-1 py-0 pl-2 pr-1"
      />
      {query !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={t('search.clear')}
          onPress={() => onQueryChange('')}
        />
      )}
    </View>
  );
}
