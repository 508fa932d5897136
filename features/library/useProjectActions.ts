import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { askToConfirm, chooseAction, showToast } from '@/components';
import { useApp } from '@/context/AppContext';
import { showFailure } from '@/context/showFailure';
import type { Anchor } from '@/hooks';

export type ProjectActions = ReturnType<typeof useProjectActions>;

export function useProjectActions() {
  const { t } = useTranslation();
  const { library } = useApp();
  const navigation = useNavigation();

  const duplicate = (id: string): Promise<void> =>
    library
      .duplicate(id)
      .then(() => showToast({ kind: 'success', message: t('library.duplicated') }), showFailure);

  async function remove(id: string): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('library.deleteTitle'),
      message: t('library.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await library.remove(id).catch(showFailure);
  }

  return {
    duplicate,
    remove,
    open: (projectId: string): void => navigation.navigate('Editor', { projectId }),

    // The actions run from the menu: a long press that also reports a right click asks twice.
    showMenu: (id: string, anchor: Anchor): Promise<unknown> =>
      chooseAction({
        title: t('library.projectMenu'),
        anchor,
        actions: [
          { id: 'duplicate', icon: 'copy', label: t('common.duplicate'), run: () => duplicate(id) },
          {
            id: 'delete',
            icon: 'trash-2',
            label: t('common.delete'),
            destructive: true,
            run: () => remove(id),
          },
        ],
      }),
  };
}
