import { createServer } from './create-server';
import { createStripeProvider } from './payments/stripe-provider';
import { parseSettings } from './settings';

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const paymentProvider = createStripeProvider(settings);
  const server = await createServer({ settings, paymentProvider, logStream: process.stdout });

  function stopServer(): void {
    server.log.info('Shutting down after the requests in progress.');
    void server.close();
  }

  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch((error: unknown) => {
  console.error('The purchase server did not start.', error);
  process.exit(1);
});
