import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { DeferredContent } from '../../components/DeferredContent';
import { DeletedReturnMessage } from '../../components/DeletedReturnMessage';
import { IconButton } from '../../components/IconButton';
import { PinnedActions } from '../../components/PinnedActions';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useLayoutMode } from '../../context/LayoutContext';
import { useReturnItem } from '../../hooks/useReturnItem';
import { useStatusActions } from '../../hooks/useStatusActions';
import { CodesSection } from './CodesSection';
import { ConflictCard } from './ConflictCard';
import { DetailsSection } from './DetailsSection';
import { MainActions } from './MainActions';
import { PhotosSection } from './PhotosSection';
import { ReturnHeading } from './ReturnHeading';
import { ReturnMenu } from './ReturnMenu';
import { StatusStepper } from './StatusStepper';

function ReturnDetail({ returnId, navigation }) {
  const returnItem = useReturnItem(returnId);
  const { isLargeText, isTablet } = useLayoutMode();
  const { deleteReturn } = useStatusActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const leading = isTablet ? null : 'back';

  async function deleteAndLeave() {
    if (await deleteReturn(returnId)) {
      setIsLeaving(true);
      navigation.goBack();
    }
  }

  if (!returnItem) {
    return (
      <Screen header={<ScreenHeader leading={leading} />}>
        {!isLeaving && <DeletedReturnMessage />}
      </Screen>
    );
  }

  const header = (
    <ScreenHeader leading={leading}>
      <Button
        variant="text"
        label="Edit"
        style={styles.editButton}
        onPress={() => navigation.navigate('EditReturn', { returnId })}
      />
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setIsMenuOpen(true)} />
    </ScreenHeader>
  );
  // At large text sizes, pinned buttons would leave no room for the content.
  const mainActions = <MainActions returnItem={returnItem} />;

  return (
    <Screen header={header} footer={!isLargeText && <PinnedActions>{mainActions}</PinnedActions>}>
      <ScrollContent>
        <ReturnHeading returnItem={returnItem} />
        <ConflictCard returnItem={returnItem} />
        {isLargeText && mainActions}
        <StatusStepper returnItem={returnItem} />
        <DeferredContent>
          <CodesSection returnId={returnId} />
          <PhotosSection returnId={returnId} />
          <DetailsSection returnItem={returnItem} />
        </DeferredContent>
      </ScrollContent>
      {isMenuOpen && (
        <ReturnMenu
          returnItem={returnItem}
          onDelete={deleteAndLeave}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
}

export function ReturnDetailScreen({ route, navigation }) {
  const { returnId } = route.params;
  // On a tablet the route stays while the selection changes, and the key resets the screen.
  return <ReturnDetail key={returnId} returnId={returnId} navigation={navigation} />;
}

const styles = StyleSheet.create({
  editButton: { paddingHorizontal: 8 },
});
