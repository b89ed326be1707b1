import { skipToken, useQuery } from '@tanstack/react-query';

import { useStores } from '@/store/StoresContext';

export function useFigure(name: string | null) {
  const { images } = useStores().content;
  return useQuery({
    queryKey: ['image', name],
    queryFn: name ? () => images.loadImage(name) : skipToken,
  });
}
