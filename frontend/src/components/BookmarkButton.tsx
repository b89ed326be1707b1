import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useStores } from '@/store/StoresContext';

import { IconButton } from './ui';

export function BookmarkButton({ itemId, isLarge }: { itemId: string; isLarge?: boolean }) {
  const { t } = useTranslation();
  const { progress } = useStores();
  const isBookmarked = useStore(
    progress.state,
    ({ summary }) => summary.bookmarks.get(itemId)?.bookmarked ?? false,
  );
  return (
    <IconButton
      role="checkbox"
      aria-checked={isBookmarked}
      icon="bookmark"
      label={t('quiz.bookmark')}
      color={isBookmarked ? 'indigo' : 'secondary'}
      isFilled={isBookmarked}
      isLarge={isLarge}
      onPress={() => progress.setBookmark(itemId, !isBookmarked)}
    />
  );
}
