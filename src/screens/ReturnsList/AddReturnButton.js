import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export function AddReturnButton({ label = 'Add return', isFloating = false }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Button
      icon="plus"
      label={label}
      style={isFloating && [styles.floating, { boxShadow: `0 4px 14px ${colors.shadow}` }]}
      onPress={() => navigation.navigate('EditReturn', {})}
    />
  );
}

const styles = StyleSheet.create({
  floating: {
    alignSelf: 'flex-end',
    minHeight: 52,
    paddingStart: 18,
    paddingEnd: 22,
    borderRadius: RADII.pill,
  },
});
