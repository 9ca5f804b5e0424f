import { defineStrings } from '../define-strings';

export const ledgerStrings = defineStrings({
  en: {
    allTimePoints: 'All',
    search: 'Search',
    searchField: 'Search records',
    searchPlaceholder: 'Memo, item, room or part',
    closeSearch: 'Close search',
    matchCount_one: '{{count}} match',
    matchCount_other: '{{count}} matches',
    matchTotal: 'Total of the matches',
    noAmounts: 'none',
    linkedCount_one: '{{count}} linked record',
    linkedCount_other: '{{count}} linked records',
    empty: {
      title: 'No records yet',
      message: 'Photos and memos that you add appear here, by time point and room.',
      timePointMessage: 'Nothing is recorded for {{timePoint}}.',
    },
    noMatch: {
      title: 'No matching records',
      message: 'Try a shorter word, or the name of a room or a part.',
      searchAll: 'Search all time points',
      clear: 'Clear search',
    },
  },
  ja: {
    allTimePoints: 'すべて',
    search: '検索',
    searchField: '記録を検索',
    searchPlaceholder: 'メモ・項目・部屋・箇所',
    closeSearch: '検索を閉じる',
    matchCount_other: '該当 {{count}}件',
    matchTotal: '該当する記録の合計',
    noAmounts: 'なし',
    linkedCount_other: '関連する記録 {{count}}件',
    empty: {
      title: 'まだ記録がありません',
      message: '追加した写真とメモが、\n時点と部屋ごとに並びます。',
      timePointMessage: '「{{timePoint}}」の記録がここに並びます。',
    },
    noMatch: {
      title: '該当する記録がありません',
      message: '短い言葉や、部屋・箇所の名前で\nもう一度お試しください。',
      searchAll: 'すべての時点から探す',
      clear: '検索をクリア',
    },
  },
});
