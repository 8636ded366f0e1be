import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StateMessage } from '../../components/StateMessage';
import { selectHasReturns } from '../../store/listSelectors';

/** The tablet's detail pane before a return is selected. */
export function NoSelectionScreen() {
  const hasReturns = useSelector(selectHasReturns);
  return (
    <Screen>
      <ScrollContent>
        <StateMessage
          icon="package-variant-closed"
          title="No return selected"
          message={`${hasReturns ? 'Choose' : 'Add'} a return to see its steps, codes and photos here.`}
        />
      </ScrollContent>
    </Screen>
  );
}
