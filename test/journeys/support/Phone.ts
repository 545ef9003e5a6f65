import { expect, type Page, type ViewportSize } from '@playwright/test';
import type { LoginRequest } from '@arriero/core/accounts/account';
import type { Orientation, PhoneEvent, Switches } from '@arriero/dev/phone/protocol';

/** A looped line and its underline, as fractions of the canvas. */
const SIGNATURE = [
  Array.from({ length: 28 }, (_, step) => ({
    x: 0.15 + step * 0.025 + 0.04 * Math.cos(step * 0.9),
    y: 0.45 + Math.sin(step * 0.9) * (0.28 - step * 0.007),
  })),
  [0.2, 0.4, 0.6, 0.8, 0.85].map((x) => ({ x, y: 0.85 - x * 0.15 })),
];

/** The app in a page of its own, and the world around it. */
export class Phone {
  /** Addresses handed to other apps, oldest first. The system's settings are `app-settings:`. */
  readonly linksOpened: string[] = [];
  gpsOn = false;
  keptAwake = false;
  hapticTicks = 0;
  orientation: Orientation = 'portrait';

  constructor(
    readonly page: Page,
    private size: ViewportSize,
  ) {}

  async receive(event: PhoneEvent) {
    if (event.kind === 'link') this.linksOpened.push(event.url);
    if (event.kind === 'gps') this.gpsOn = event.on;
    if (event.kind === 'awake') this.keptAwake = event.on;
    if (event.kind === 'haptic') this.hapticTicks++;
    if (event.kind === 'orientation') {
      this.orientation = event.orientation;
      await this.resize(this.size);
    }
  }

  /** `size` is the phone's when held upright. */
  async resize(size: ViewportSize) {
    this.size = size;
    const turned = { width: size.height, height: size.width };
    await this.page.setViewportSize(this.orientation === 'landscape' ? turned : size);
  }

  flip(changes: Partial<Switches>) {
    return this.page.evaluate((changes) => (window as any).flip(changes), changes);
  }

  cutNetwork = () => this.flip({ coverage: false });
  restoreNetwork = () => this.flip({ coverage: true });
  toBackground = () => this.flip({ foreground: false });
  toForeground = () => this.flip({ foreground: true });
  moveTo = (lat: number, lng: number, accuracyM = 8) =>
    this.flip({ position: { lat, lng, accuracyM } });

  /** Kills the app and opens it again. Storage and switches stay as they were. */
  async restart() {
    this.gpsOn = this.keptAwake = false;
    await this.receive({ kind: 'orientation', orientation: 'portrait' });
    await this.page.reload();
  }

  /** Fills and sends the sign-in form, whatever comes of it. */
  async submitLogin({ companyCode, email, password }: LoginRequest) {
    await this.page.getByLabel(/^(Company code|Código de empresa)$/).fill(companyCode);
    await this.page.getByLabel(/^(E-mail|Correo electrónico)$/).fill(email);
    await this.page.getByLabel(/^(Password|Contraseña)$/).fill(password);
    await this.page.getByRole('button', { name: /^(Sign in|Entrar|Iniciar sesión)$/ }).click();
  }

  /** Signs in and goes on to the role's home screen, past a driver's location notice. */
  async signIn(login: LoginRequest) {
    await this.submitLogin(login);
    const notice = this.page.getByRole('button', { name: /^(Continue|Continuar)$/ });
    const home = this.page.getByRole('tab', { name: /account|cuenta/i });
    await expect(notice.or(home)).toBeVisible();
    if (await notice.isVisible()) await notice.click();
    await expect(home).toBeVisible();
  }

  /** Draws on the open pad. Points are fractions of the canvas. */
  async drawSignature(strokes = SIGNATURE) {
    const frame = this.page.getByTitle('Signature canvas').filter({ visible: true });
    await frame.contentFrame().locator('canvas[width]').hover();
    const box = (await frame.boundingBox())!;
    for (const stroke of strokes) {
      for (const [index, { x, y }] of stroke.entries()) {
        await this.page.mouse.move(box.x + x * box.width, box.y + y * box.height);
        if (index === 0) await this.page.mouse.down();
      }
      await this.page.mouse.up();
    }
  }
}
