import { safeWordInputSchema } from '@lintel/domain';
import { CircleCheck, TriangleAlert } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { callApi } from '../../lib/apiClient';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { TextField } from '../ui/Fields';
import { Form } from '../ui/Form';

export function SafeWordCard({
  caseId,
  hasSafeWord,
}: {
  caseId: string;
  hasSafeWord: boolean;
}): ReactNode {
  const [matches, setMatches] = useState<boolean | null>(null);

  async function checkSafeWord(body: { safeWord: string }): Promise<void> {
    setMatches(null);
    const result = await callApi('checkSafeWord', { params: { caseId }, body });
    setMatches(result.matches);
  }

  if (!hasSafeWord) {
    return (
      <Card title="Safe word" description="The household has not set one." />
    );
  }
  return (
    <Card
      title="Safe word"
      description="Capitals, spaces and accents do not matter."
    >
      <Form
        schema={safeWordInputSchema}
        onSubmit={checkSafeWord}
        submitLabel="Check"
        submitVariant="secondary"
      >
        <TextField
          name="safeWord"
          label="What the contact said"
          spellCheck={false}
        />
      </Form>
      {matches === true && (
        <Banner
          tint="green"
          icon={CircleCheck}
          title="The safe word is correct"
        />
      )}
      {matches === false && (
        <Banner
          tint="red"
          icon={TriangleAlert}
          title="That is not the safe word"
        >
          Check the spelling. A wrong word can mean that they cannot speak
          freely.
        </Banner>
      )}
    </Card>
  );
}
