import NativeBilling from '../../specs/NativeBilling';
import { createBillingService } from './billing/billing.service';
import { clipboard } from './clipboard.service';
import { clock } from './clock.service';
import { createDatabase } from './database.service';
import { DateTimePicker } from './dateTimePicker.service';
import { fileSystem } from './fileSystem.service';
import { flagStorage } from './flagStorage.service';
import { createId } from './id.service';
import { createPdfGenerator } from './pdfGenerator.service';
import { PdfViewer } from './pdfViewer.service';
import { shareService } from './share.service';

/** Returns the services that <App> needs on a phone. Call it once, since the database allows one connection. */
export const createNativeServices = () => ({
    database: createDatabase(),
    flagStorage,
    billing: createBillingService({ store: NativeBilling, flagStorage, clock }),
    clock,
    createId,
    clipboard,
    shareService,
    fileSystem,
    pdfGenerator: createPdfGenerator(),
    DateTimePicker,
    PdfViewer,
});
