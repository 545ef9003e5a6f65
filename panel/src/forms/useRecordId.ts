import { useState } from 'react';

/** A new record's id is generated once, so that retrying after a lost response is idempotent. */
export const useRecordId = (record?: { id: string }): string =>
  useState(() => record?.id ?? crypto.randomUUID())[0];
