import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Spinner } from '@/components';
import { DropHighlight } from '@/components/DropHighlight';
import { palette, radii, space, TOUCH_TARGET } from '@/constants';
import { useApp } from '@/context/AppContext';
import { DropZone } from '@/context/input';
import { StoredImage } from '@/context/StoredImage';
import { setFields } from '@/domain/edits';
import { useWideLayout } from '@/hooks';
import { Hint } from './Hint';
import { Line, stretch } from './Line';
import { Panel, type PanelProps } from './Panel';
import { useLogoImport } from './useLogoImport';
import { WatermarkControls } from './WatermarkControls';

export function WatermarkPanel({ project }: PanelProps) {
  const { t } = useTranslation();
  const { editor } = useApp();
  const wide = useWideLayout();
  const logo = useLogoImport(project.id);
  const [dropping, setDropping] = useState(false);
  const { watermark } = project.composition;

  return (
    <DropZone enabled onHover={setDropping} onDrop={logo.fromDrop} style={styles.zone}>
      <Panel>
        <Line>
          {(watermark || logo.importing) && (
            <View style={styles.tile}>
              {watermark && !logo.importing ? (
                <StoredImage path={watermark.logoPath} style={styles.logo} />
              ) : (
                <Spinner
                  size={20}
                  label={t('editor.watermark.importing')}
                  color={palette.sageDeep}
                />
              )}
            </View>
          )}
          <Button
            variant={watermark ? 'outline' : 'filled'}
            icon={watermark ? undefined : 'image'}
            label={t('editor.watermark.fromPhotos')}
            disabled={logo.importing}
            onPress={logo.fromPhotos}
            style={stretch}
          />
          <Button
            variant="outline"
            icon={watermark ? undefined : 'folder'}
            label={t('editor.watermark.fromFiles')}
            disabled={logo.importing}
            onPress={logo.fromFiles}
            style={stretch}
          />
          {watermark && (
            <IconButton
              icon="trash-2"
              label={t('editor.watermark.remove')}
              onPress={() => editor.edit(setFields({ watermark: null }))}
            />
          )}
        </Line>
        {watermark ? (
          <WatermarkControls watermark={watermark} />
        ) : (
          <Hint>{t(wide ? 'editor.watermark.emptyOrDrop' : 'editor.watermark.empty')}</Hint>
        )}
      </Panel>
      {dropping && <DropHighlight label={t('editor.watermark.drop')} />}
    </DropZone>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1 },
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radii.control,
    backgroundColor: palette.chip,
  },
  logo: { flex: 1 },
});
