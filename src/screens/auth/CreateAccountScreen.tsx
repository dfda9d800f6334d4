import { useState } from 'react';

import type { AuthScreenProps } from '../../navigation/types';
import { EmailStep } from './EmailStep';
import { RegistrationStep } from './RegistrationStep';

export function CreateAccountScreen({ navigation }: AuthScreenProps<'CreateAccount'>) {
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  return isCodeSent ? (
    <RegistrationStep
      email={email}
      onBack={navigation.goBack}
      onChangeEmail={() => setProgress({ email, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      defaultEmail={email}
      onBack={navigation.goBack}
      onCodeSent={recipient => setProgress({ email: recipient, isCodeSent: true })}
    />
  );
}
