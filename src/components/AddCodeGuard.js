import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CODE_ERROR_MESSAGES } from '../constants/codes';
import { isAtCodeLimit } from '../domain/codeRules';
import { useReturnCodes } from '../hooks/useReturnCodes';
import { useReturnItem } from '../hooks/useReturnItem';
import { Button } from './Button';
import { DeletedReturnMessage } from './DeletedReturnMessage';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';
import { StateMessage } from './StateMessage';

function LimitMessage() {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <StateMessage icon="qrcode" {...CODE_ERROR_MESSAGES.limitReached}>
        <Button
          variant="secondary"
          label="Back to the return"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      </StateMessage>
    </ScrollContent>
  );
}

/** Renders `children`, or a screen that says why the return cannot take another code. */
export function AddCodeGuard({ returnId, title, children }) {
  const returnItem = useReturnItem(returnId);
  const codes = useReturnCodes(returnId);
  // Read once, so that saving the last allowed code does not flash the message.
  const [isAtLimit] = useState(isAtCodeLimit(codes));
  if (returnItem && !isAtLimit) {
    return children;
  }
  return (
    <Screen header={<ScreenHeader title={title} leading="close" />}>
      {returnItem ? <LimitMessage /> : <DeletedReturnMessage />}
    </Screen>
  );
}
