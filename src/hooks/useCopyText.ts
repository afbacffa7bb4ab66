import { showToast } from '@/store/toastStore';

import { useAction } from './useAction';
import { useServices } from './useServices';

export function useCopyText(): (text: string) => void {
  const { sharing } = useServices();
  return useAction(async (text: string) => {
    await sharing.copyText(text);
    showToast('Copied');
  }).run;
}
