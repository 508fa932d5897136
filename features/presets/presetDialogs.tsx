import { shallow } from 'zustand/shallow';
import { askToConfirm, openSheet } from '@/components';
import type { Preset } from '@/domain/project';
import { i18n } from '@/i18n';
import type { App } from '@/stores/app';
import { draftOf } from './presetDraft';
import { PresetForm } from './PresetForm';

const askToDiscard = () =>
  askToConfirm({
    title: i18n.t('presets.discardTitle'),
    confirmLabel: i18n.t('presets.discard'),
    destructive: true,
  });

/** Without a preset it creates one. However the form is closed, typed text goes only if agreed. */
export async function editPreset({ catalog, services }: App, preset?: Preset): Promise<void> {
  // Chosen once, so that saving again after a failure cannot make a second preset.
  const id = preset?.id ?? services.newId();
  let stored = draftOf(preset);
  let draft = stored;
  do {
    await openSheet({
      id: 'preset-form',
      testID: 'preset-form',
      title: i18n.t(preset ? 'presets.edit' : 'presets.create'),
      render: (close) => (
        <PresetForm
          initial={draft}
          onChange={(typed) => (draft = typed)}
          onCancel={close}
          onSave={async (fields) => {
            await catalog.savePreset(fields, id);
            stored = draft;
            close();
          }}
        />
      ),
    });
  } while (!shallow(draft, stored) && !(await askToDiscard()));
}

export async function deletePreset({ catalog }: App, { id, name }: Preset): Promise<void> {
  const count = (await catalog.projectsUsing(id)).length;
  const confirmed = await askToConfirm({
    title: i18n.t('presets.deleteTitle', { name }),
    message: count > 0 ? i18n.t('presets.deleteUsed', { count }) : i18n.t('presets.deleteUnused'),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
  if (confirmed) await catalog.removePreset(id);
}
