import { useNavigation } from '@react-navigation/native';
import { openReturnsList } from '../hooks/returnNavigation';
import { Button } from './Button';
import { ScrollContent } from './ScrollContent';
import { StateMessage } from './StateMessage';

/** The body of a screen whose return was deleted while it was open. */
export function DeletedReturnMessage() {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <StateMessage
        icon="delete-outline"
        title="This return was deleted"
        message="It may have been deleted on another of your devices."
      >
        <Button
          variant="secondary"
          label="Back to returns"
          onPress={() => openReturnsList(navigation)}
        />
      </StateMessage>
    </ScrollContent>
  );
}
