import { useTranslation } from 'react-i18next';
import { askForName, askToConfirm, chooseAction, IconButton, Row } from '@/components';
import { useApp } from '@/context/AppContext';
import { showFailure } from '@/context/showFailure';
import { useSizeName } from '@/context/useSizeName';
import type { Profile } from '@/domain/project';
import type { Anchor } from '@/hooks';

export function ProfileRow({ profile }: { profile: Profile }) {
  const { id, name, isDefault, presetId, frame, watermark } = profile;
  const { t } = useTranslation();
  const { catalog } = useApp();
  const size = useSizeName(presetId, frame.aspect);

  async function rename(initial: string): Promise<void> {
    const title = t('profiles.renameTitle');
    const typed = await askForName({ title, label: t('common.name'), initial });
    if (typed === null) return;
    await catalog.saveProfile({ ...profile, name: typed }).catch((error) => {
      showFailure(error);
      return rename(typed);
    });
  }

  async function remove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('profiles.deleteTitle', { name }),
      message: t('profiles.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) await catalog.removeProfile(id).catch(showFailure);
  }

  const showMenu = (anchor: Anchor) =>
    chooseAction({
      title: name,
      anchor,
      actions: [
        {
          id: 'default',
          icon: 'star',
          label: t(isDefault ? 'profiles.unsetDefault' : 'profiles.setDefault'),
          run: () => catalog.saveProfile({ ...profile, isDefault: !isDefault }).catch(showFailure),
        },
        { id: 'rename', icon: 'edit-2', label: t('common.rename'), run: () => rename(name) },
        {
          id: 'delete',
          icon: 'trash-2',
          label: t('common.delete'),
          destructive: true,
          run: remove,
        },
      ],
    });

  return (
    <Row
      testID="profile-row"
      icon={isDefault ? 'star' : 'bookmark'}
      title={name}
      caption={watermark ? `${size} · ${t('profiles.withWatermark')}` : size}
      value={isDefault ? t('profiles.default') : undefined}
      onPress={showMenu}
      onMenu={showMenu}
      end={
        <IconButton
          icon="more-horizontal"
          label={t('profiles.menu', { name })}
          onPress={showMenu}
        />
      }
    />
  );
}
