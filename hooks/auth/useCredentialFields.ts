import type { StringSchema } from 'joi';
import { useState } from 'react';

type FieldName = 'email' | 'password' | 'code';
type FieldTexts = Readonly<Record<FieldName, string>>;

export interface CredentialFields {
  readonly texts: FieldTexts;
  readonly errors: Partial<FieldTexts>;
  /** Also clears the errors. */
  setTexts(changes: Partial<FieldTexts>): void;
  /** Returns the normalized values of the fields in `schemas`, or shows their errors. */
  validate<Name extends FieldName>(
    schemas: Record<Name, StringSchema>,
  ): Record<Name, string> | null;
}

export function useCredentialFields(initialEmail: string): CredentialFields {
  const [texts, setTexts] = useState<FieldTexts>({ email: initialEmail, password: '', code: '' });
  const [errors, setErrors] = useState<Partial<FieldTexts>>({});
  return {
    texts,
    errors,
    setTexts(changes) {
      setTexts((current) => ({ ...current, ...changes }));
      setErrors({});
    },
    validate<Name extends FieldName>(schemas: Record<Name, StringSchema>) {
      const values = {} as Record<Name, string>;
      const messages: Partial<Record<FieldName, string>> = {};
      for (const name of Object.keys(schemas) as Name[]) {
        const { value, error } = schemas[name].validate(texts[name]);
        if (error) messages[name] = error.message;
        else values[name] = value;
      }
      setErrors(messages);
      return Object.keys(messages).length === 0 ? values : null;
    },
  };
}
