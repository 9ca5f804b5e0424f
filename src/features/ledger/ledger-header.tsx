import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { TabHeader } from '@/components/screen-header';
import { TextField } from '@/components/text-field';
import { MAX_COMPACT_FONT_SCALE } from '@/components/theme';

type LedgerHeaderProps = {
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange(searchText: string | null): void;
  canSelect: boolean;
  onStartSelection(): void;
};

export function LedgerHeader({
  searchText,
  onSearchTextChange,
  canSelect,
  onStartSelection,
}: LedgerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isSearchOpen = searchText !== null;

  function startSelection(): void {
    Keyboard.dismiss();
    onStartSelection();
  }

  const title = isSearchOpen ? (
    <TextField
      label={t('ledger.searchField')}
      labelPosition="hidden"
      value={searchText}
      placeholder={t('ledger.searchPlaceholder')}
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      isCompact
      autoFocus
      autoCapitalize="none"
      returnKeyType="search"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      onChangeText={onSearchTextChange}
    />
  ) : (
    t('terms.tab.ledger')
  );

  return (
    <TabHeader title={title}>
      <IconButton
        icon={ListChecks}
        label={t('recordSelection.start')}
        isDisabled={!canSelect}
        onPress={startSelection}
      />
      <IconButton
        icon={isSearchOpen ? X : Search}
        label={t(isSearchOpen ? 'ledger.closeSearch' : 'ledger.search')}
        onPress={() => onSearchTextChange(isSearchOpen ? null : '')}
      />
    </TabHeader>
  );
}
