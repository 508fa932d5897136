import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Notice, useOverlayOpen } from '@/components';
import { DropHighlight } from '@/components/DropHighlight';
import { space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { DropZone } from '@/context/input';
import { useImport } from '@/context/useImport';
import { EmptyLibrary } from './EmptyLibrary';
import { HomeHeader } from './HomeHeader';
import { ImportButtons } from './ImportButtons';
import { ProjectGrid } from './ProjectGrid';

export function HomeScreen() {
  const { t } = useTranslation();
  const { library, services } = useApp();
  const empty = useStore(library.store, ({ summaries }) => summaries.length === 0);
  const { pickPhoto, takePhoto, importFiles, cameraDenied } = useImport();
  const focused = useIsFocused();
  const covered = useOverlayOpen();
  const [dropping, setDropping] = useState(false);

  return (
    <DropZone
      enabled={focused && !covered}
      onHover={setDropping}
      onDrop={importFiles}
      style={styles.fill}
    >
      <HomeHeader />
      <SafeAreaView edges={['left', 'right']} style={styles.fill}>
        {cameraDenied && (
          <Notice
            tone="warning"
            message={t('errors.cameraDenied')}
            action={{
              label: t('common.openSettings'),
              onPress: services.photos.openSystemSettings,
            }}
            style={styles.notice}
          />
        )}
        <View style={styles.fill}>
          {empty ? (
            <EmptyLibrary onPick={pickPhoto} onTake={takePhoto} />
          ) : (
            <>
              <ProjectGrid />
              <ImportButtons onPick={pickPhoto} onTake={takePhoto} />
            </>
          )}
          {dropping && <DropHighlight label={t('library.drop')} />}
        </View>
      </SafeAreaView>
    </DropZone>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { margin: space.md, marginBottom: 0 },
});
