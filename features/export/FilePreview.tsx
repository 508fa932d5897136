import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon } from '@/components';
import { palette, radii } from '@/constants';
import { useApp } from '@/context/AppContext';
import { DragSource } from '@/context/input';
import type { ExportedFile } from '@/domain/ports';

const SIDE = 128;

function useOfferedUri(file: ExportedFile | undefined): string | undefined {
  const { destinations } = useApp().services;
  const [offered, setOffered] = useState<{ file: ExportedFile; uri: string }>();

  useEffect(() => {
    if (!file) return;
    const offer = destinations.offer(file);
    offer.then(({ uri }) => setOffered({ file, uri }), console.error);
    return () => void offer.then(({ release }) => release(), console.error);
  }, [destinations, file]);

  return offered?.file === file ? offered?.uri : undefined;
}

/** The finished file itself, which can be dragged into another app. */
export function FilePreview({ file }: { file: ExportedFile | undefined }) {
  const { t } = useTranslation();
  const uri = useOfferedUri(file);
  return (
    <View style={styles.ground}>
      {file && uri ? (
        <DragSource uri={uri} file={file}>
          <Image
            testID="export-preview"
            accessible
            aria-label={t('export.preview')}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="resize"
            style={styles.image}
          />
        </DragSource>
      ) : (
        <Icon name="image" size={32} colour={palette.sagePale} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: palette.chip,
  },
  image: { width: SIDE - 16, height: SIDE - 16 },
});
