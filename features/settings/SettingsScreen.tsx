import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, RowGroup, Section, ShortcutList } from '@/components';
import { space } from '@/constants';
import { Subpage } from '@/context/Subpage';
import { ExportDefaults } from './ExportDefaults';
import { LanguageRow } from './LanguageRow';
import { showNotices } from './showNotices';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Subpage title={t('settings.title')}>
      <Section icon="sliders" title={t('settings.general')}>
        <RowGroup>
          <LanguageRow />
          <Row
            icon="crop"
            title={t('presets.title')}
            caption={t('settings.presetsCaption')}
            onPress={() => navigation.navigate('Presets')}
          />
          <Row
            icon="bookmark"
            title={t('profiles.title')}
            caption={t('settings.profilesCaption')}
            onPress={() => navigation.navigate('Profiles')}
          />
        </RowGroup>
      </Section>

      <Section icon="share" title={t('settings.exportDefaults')}>
        <RowGroup style={styles.padded}>
          <ExportDefaults />
        </RowGroup>
      </Section>

      <Section icon="info" title={t('settings.about')}>
        <RowGroup>
          <Row icon="shield" title={t('settings.privacyTitle')} caption={t('settings.privacy')} />
          <Row
            icon="file-text"
            title={t('settings.notices')}
            caption={t('settings.noticesCaption')}
            onPress={showNotices}
          />
        </RowGroup>
      </Section>

      <Section icon="command" title={t('commands.shortcuts')}>
        <RowGroup style={styles.padded}>
          <ShortcutList />
        </RowGroup>
      </Section>
    </Subpage>
  );
}

const styles = StyleSheet.create({
  padded: { padding: space.md },
});
