import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, IconButton, Label, RowGroup, Section } from '@/components';
import { useApp } from '@/context/AppContext';
import { showFailure } from '@/context/showFailure';
import { Subpage } from '@/context/Subpage';
import { deletePreset, editPreset } from './presetDialogs';
import { PresetRow } from './PresetRow';

export function PresetsScreen() {
  const { t } = useTranslation();
  const app = useApp();
  const presets = useStore(app.catalog.store, (state) => state.presets);
  const custom = presets.filter(({ builtIn }) => !builtIn);
  const shipped = presets.filter(({ builtIn }) => builtIn);

  return (
    <Subpage title={t('presets.title')}>
      <Section
        title={t('presets.custom')}
        end={<Button icon="plus" label={t('presets.create')} onPress={() => editPreset(app)} />}
      >
        {custom.length === 0 ? (
          <Label variant="subtitle" tone="quiet">
            {t('presets.none')}
          </Label>
        ) : (
          <RowGroup>
            {custom.map((preset) => (
              <PresetRow
                key={preset.id}
                preset={preset}
                onPress={() => editPreset(app, preset)}
                end={
                  <IconButton
                    icon="trash-2"
                    tone="danger"
                    label={t('presets.deleteNamed', { name: preset.name })}
                    onPress={() => deletePreset(app, preset).catch(showFailure)}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </Section>

      <Section icon="lock" title={t('presets.builtIn')}>
        <RowGroup>
          {shipped.map((preset) => (
            <PresetRow key={preset.id} preset={preset} />
          ))}
        </RowGroup>
      </Section>
    </Subpage>
  );
}
