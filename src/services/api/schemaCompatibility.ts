import type { EdgeProfile, Manifest, Shade, SinkModel } from '../../domain/collection';
import type { DeliveryStatus } from '../../domain/emailSend';
import type { components } from './generatedTypes';

type ServerSchemas = components['schemas'];
type AssertAssignable<Source extends Target, Target> = Source;

/** Fails to compile when the server's OpenAPI file describes a record that the app cannot take. */
export type SchemaCompatibility = [
  AssertAssignable<ServerSchemas['Manifest'], Manifest>,
  AssertAssignable<ServerSchemas['Shade'], Shade>,
  AssertAssignable<ServerSchemas['SinkModel'], SinkModel>,
  AssertAssignable<ServerSchemas['EdgeProfile'], EdgeProfile>,
  AssertAssignable<ServerSchemas['SendStatus'], DeliveryStatus>,
];
