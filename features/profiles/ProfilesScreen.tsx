import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Label, RowGroup } from '@/components';
import { palette, space } from '@/constants';
import { useApp } from '@/context/AppContext';
import { Subpage } from '@/context/Subpage';
import { ProfileRow } from './ProfileRow';

export function ProfilesScreen() {
  const { t } = useTranslation();
  const profiles = useStore(useApp().catalog.store, (state) => state.profiles);
  return (
    <Subpage title={t('profiles.title')}>
      {profiles.length === 0 ? (
        <View style={styles.empty}>
          <Icon name="bookmark" size={64} colour={palette.sagePale} />
          <Label role="heading" aria-level={2} variant="heading" centred>
            {t('profiles.none')}
          </Label>
          <Label variant="subtitle" tone="quiet" centred style={styles.hint}>
            {t('profiles.noneHint')}
          </Label>
        </View>
      ) : (
        <View style={styles.list}>
          <RowGroup>
            {profiles.map((profile) => (
              <ProfileRow key={profile.id} profile={profile} />
            ))}
          </RowGroup>
          <Label variant="small" tone="quiet">
            {t('profiles.defaultHint')}
          </Label>
        </View>
      )}
    </Subpage>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.md, paddingVertical: space.xxxl },
  hint: { maxWidth: 360 },
  list: { gap: 12 },
});
