import { ScrollContent } from '../../../components/ui/ScrollContent';
import { StateMessage } from '../../../components/ui/StateMessage';

interface NotPermittedMessageProps {
  title: string;
  body: string;
}

export function NotPermittedMessage(props: NotPermittedMessageProps) {
  return (
    <ScrollContent>
      <StateMessage
        illustration="mail"
        badge={{ icon: 'lock-closed', tone: 'warning' }}
        {...props}
      />
    </ScrollContent>
  );
}
