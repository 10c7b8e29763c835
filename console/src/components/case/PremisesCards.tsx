import { getDialString, type Premises } from '@lintel/domain';
import { Copy, Phone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useAction } from '../../lib/hooks/useAction';
import { useServerTime } from '../../lib/hooks/useQueue';
import { Button, getButtonClasses } from '../ui/Button';
import { Card, DetailList } from '../ui/Card';
import { TitleCell } from '../ui/DataTable';
import { Pill } from '../ui/Pill';

export function AddressCard({ premises }: { premises: Premises }): ReactNode {
  const { dispatchAddress, countryCode, timeZone, modeName, entryNotes } =
    premises;
  const serverTime = new Date(useServerTime());
  const copyAddress = useAction(
    () => navigator.clipboard.writeText(dispatchAddress),
    'Address copied',
  );
  return (
    <Card
      title="Address"
      action={
        dispatchAddress && (
          <Button
            variant="text"
            icon={Copy}
            className="-my-2.5"
            onClick={() => copyAddress.mutate()}
          >
            Copy
          </Button>
        )
      }
    >
      <p className="text-lg font-semibold">{dispatchAddress || 'No address'}</p>
      <DetailList
        details={{
          Country: new Intl.DisplayNames('en', { type: 'region' }).of(
            countryCode,
          ),
          'Local time': serverTime.toLocaleTimeString('en-US', {
            timeZone,
            timeStyle: 'short',
          }),
          Mode: modeName,
          'Entry notes': entryNotes || 'None',
        }}
      />
    </Card>
  );
}

export function ContactsCard({
  contacts,
}: Pick<Premises, 'contacts'>): ReactNode {
  return (
    <Card
      title="Contacts"
      description={
        contacts.length > 0
          ? 'Call them in this order.'
          : 'The household has listed nobody to call.'
      }
    >
      {contacts.length > 0 && (
        <ol className="space-y-3">
          {contacts.map(({ name, phone }, index) => (
            <li
              key={index}
              className="grid grid-cols-[auto_1fr_auto] items-center gap-3"
            >
              <Pill tint="blue">{index + 1}</Pill>
              <TitleCell title={name} subtitle={phone} />
              <a
                href={`tel:${getDialString(phone)}`}
                aria-label={`Call ${name}`}
                className={getButtonClasses()}
              >
                <Phone className="size-4.5 text-primary" />
              </a>
            </li>
          ))}
        </ol>
      )}
    </Card>
  );
}
