import { type ReactElement, useState } from 'react';
import { useSession } from '../../api/session';
import { CodeStep } from './CodeStep';
import { DoorPage } from './DoorPage';
import { EmailStep, type SentCode } from './EmailStep';

export function SignIn(): ReactElement {
  const remembered = useSession();
  const [{ sent, isBack }, setStep] = useState<{ sent?: SentCode; isBack?: boolean }>({});
  return (
    <DoorPage>
      {sent && !isBack ? (
        <CodeStep sent={sent} onBack={() => setStep({ sent, isBack: true })} />
      ) : (
        <EmailStep initial={sent ?? remembered} onSent={(code) => setStep({ sent: code })} />
      )}
    </DoorPage>
  );
}
