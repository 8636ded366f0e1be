import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { useLayoutMode } from '../../context/LayoutContext';
import { selectListContent } from '../../store/listSelectors';
import { AddReturnButton } from './AddReturnButton';
import { ReturnRows } from './ReturnRows';

/** On a tablet it is the side pane, and `selectedReturnId` is the return shown beside it. */
export function ReturnsListScreen({ isSidePane = false, selectedReturnId }) {
  const { isLargeText } = useLayoutMode();
  // A keystroke or a save gets its frame first, and the rows follow.
  const content = useDeferredValue(useSelector(selectListContent));
  return (
    <Screen
      isSidePane={isSidePane}
      floatingAction={content.hasReturns && !isLargeText && <AddReturnButton isFloating />}
    >
      <ReturnRows content={content} selectedReturnId={selectedReturnId} />
    </Screen>
  );
}
