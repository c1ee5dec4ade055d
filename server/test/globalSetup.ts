export { requirePostgres as setup } from './localPostgres';
