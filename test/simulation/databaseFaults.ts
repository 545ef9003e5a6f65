import type pg from 'pg';
import type { Http } from '@/services/api/http';
import { isPull } from '../phone/requests';

/** Restarts and restores of PostgreSQL, as one company sees them. */
export class DatabaseFaults {
  restoreCount = 0;
  private epoch = 0;
  private backup: string | undefined;

  constructor(
    private readonly superuserPool: pg.Pool,
    private readonly companyId: string,
  ) {}

  /** The server's own epoch is shared by all schedules, so cursors also carry this company's. */
  withEpochInCursors(server: Http): Http {
    return async (request) => {
      if (!isPull(request)) return server(request);
      const prefix = `epoch-${this.epoch}:`;
      // An earlier epoch's prefix stays on, which makes the cursor invalid for the server.
      const since = String(request.query?.since).replace(prefix, '');
      const reply = await server({ ...request, query: { ...request.query, since } });
      return { ...reply, body: String(reply.body).replace('"cursor":"', `"cursor":"${prefix}`) };
    };
  }

  invalidateCursors(): void {
    this.epoch++;
  }

  async createBackup(): Promise<void> {
    const { rows } = await this.superuserPool.query(
      'select simulation.dump_company($1)::text as backup',
      [this.companyId],
    );
    this.backup = rows[0].backup;
  }

  async restoreBackup(): Promise<void> {
    const values = [this.companyId, this.backup];
    await this.superuserPool.query('select simulation.restore_company($1, $2)', values);
    this.restoreCount++;
    this.invalidateCursors();
  }
}
