import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ContentColumn } from '../../components/ContentColumn';

export function CodeHeading({ returnItem }) {
  return (
    <ContentColumn style={styles.heading}>
      {returnItem.seller !== '' && (
        <AppText variant="overline" color="textSecondary" isCentered>
          {returnItem.seller}
        </AppText>
      )}
      <AppText role="heading" variant="heading" isCentered>
        {returnItem.title}
      </AppText>
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
});
