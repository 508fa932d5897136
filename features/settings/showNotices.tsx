import { View } from 'react-native';
import { Direction, Label, openSheet, Row } from '@/components';
import { i18n } from '@/i18n';
import notices from './notices.json';

const SHEET_WIDTH = 680;

const showLicence = ({ works, licence, text }: (typeof notices)[number]) =>
  openSheet({
    id: 'licence',
    title: licence,
    width: SHEET_WIDTH,
    readOnly: true,
    render: () => (
      <Direction value="ltr">
        <Label selectable variant="small">
          {`${works.join(', ')}\n\n${text}`}
        </Label>
      </Direction>
    ),
  });

export const showNotices = (): Promise<void> =>
  openSheet({
    id: 'notices',
    title: i18n.t('settings.notices'),
    width: SHEET_WIDTH,
    render: () => (
      <View>
        {notices.map((notice) => (
          <Row
            key={notice.works[0]}
            title={notice.works.length > 1 ? `${notice.works[0]}, …` : notice.works[0]}
            caption={notice.licence}
            onPress={() => showLicence(notice)}
          />
        ))}
      </View>
    ),
  });
