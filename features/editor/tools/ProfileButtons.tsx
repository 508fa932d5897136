import { useTranslation } from 'react-i18next';
import { askForName, Button, chooseAction, showToast } from '@/components';
import { useApp } from '@/context/AppContext';
import { applyProfile } from '@/domain/edits';
import type { Composition } from '@/domain/project';
import type { Anchor } from '@/hooks';
import { describeFailure } from '@/i18n';
import { Line, stretch } from './Line';

export function ProfileButtons({ composition }: { composition: Composition }) {
  const { t } = useTranslation();
  const { catalog, editor } = useApp();

  async function saveAs(name: string) {
    try {
      await catalog.addProfile(name, composition);
      showToast({ kind: 'success', message: t('editor.frame.profileSaved') });
    } catch (error) {
      const action = { label: t('common.retry'), onPress: () => void saveAs(name) };
      showToast({ kind: 'error', message: describeFailure(error), action });
    }
  }

  async function save() {
    const name = await askForName({
      title: t('editor.frame.saveProfile'),
      label: t('common.name'),
    });
    if (name !== null) await saveAs(name);
  }

  function apply(anchor: Anchor) {
    const { profiles } = catalog.store.getState();
    if (profiles.length === 0) return showToast({ message: t('editor.frame.noProfiles') });
    void chooseAction({
      title: t('editor.frame.applyProfile'),
      anchor,
      actions: profiles.map((profile) => ({
        id: profile.id,
        label: profile.name,
        icon: profile.isDefault ? 'star' : 'bookmark',
        run: () => editor.edit(applyProfile(profile)),
      })),
    });
  }

  return (
    <Line>
      <Button
        variant="outline"
        label={t('editor.frame.saveProfile')}
        onPress={save}
        style={stretch}
      />
      <Button
        variant="outline"
        label={t('editor.frame.applyProfile')}
        onPress={apply}
        style={stretch}
      />
    </Line>
  );
}
