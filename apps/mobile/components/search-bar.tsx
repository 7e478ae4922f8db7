import debounce from 'lodash.debounce';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/sizes';

import { IconButton } from './button';
import { Icon } from './icon';
import { Input } from './input';
import { Row } from './layout';

const PAUSE_MS = 250;
const LONGEST_SEARCH = 200;

interface SearchBarProps {
  placeholder: string;
  value: string | undefined;
  /** Called once typing pauses; undefined when the box is empty. */
  onSearch: (words: string | undefined) => void;
  autoFocus?: boolean;
  /** Stands at its right, as the filter button does. */
  children?: ReactNode;
}

export function SearchBar({
  placeholder,
  value,
  onSearch,
  autoFocus,
  children,
}: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(value ?? '');
  const searched = useRef(value);
  const search = useEffectEvent((words: string | undefined) => {
    if (words === searched.current) return;
    searched.current = words;
    onSearch(words);
  });

  useEffect(() => {
    const afterPause = debounce(() => search(typed.trim() || undefined), PAUSE_MS);
    afterPause();
    return afterPause.cancel;
  }, [typed]);

  // Follows a search that was set or cleared from outside, as by a link.
  useEffect(() => {
    if (value === searched.current) return;
    searched.current = value;
    setTyped(value ?? '');
  }, [value]);

  return (
    <Row>
      <View style={styles.box}>
        <Input
          label={placeholder}
          placeholder={placeholder}
          role="searchbox"
          inputMode="search"
          autoCorrect={false}
          autoCapitalize="none"
          autoFocus={autoFocus}
          maxLength={LONGEST_SEARCH}
          value={typed}
          onChangeText={setTyped}
          leading={<Icon name="search" color="accent" />}
          trailing={
            typed !== '' && (
              <View style={styles.clear}>
                <IconButton label={t('common.clear')} icon="close" onPress={() => setTyped('')} />
              </View>
            )
          }
        />
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ box: { flex: 1 }, clear: { marginRight: -SPACE.md } });
