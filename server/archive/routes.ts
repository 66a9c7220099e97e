import { recordIdSchema } from '@lagan/domain/archive/commonFields';
import {
  availabilityQuerySchema,
  availabilitySchema,
  recordListSchema,
  recordQuerySchema,
} from '@lagan/domain/archive/listing';
import { mapFeaturesSchema } from '@lagan/domain/archive/mapFeatures';
import { pinPageListSchema, pinPageSchema } from '@lagan/domain/archive/pinPages';
import { archiveRecordSchema, recordContentSchema } from '@lagan/domain/archive/record';
import { countriesByName, countryListSchema } from '@lagan/domain/countries';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Backend } from '../Backend';
import { toColumns } from './pins';
import {
  addRecord,
  checkAvailability,
  editRecord,
  recordEditSchema,
  listRecords,
  readRecord,
} from './records';
import type { VersionedPins } from './RecordStore';

const countries = countriesByName();

const recordParams = z.object({ id: recordIdSchema });
const pageParams = z.object({ page: z.string().regex(/^\d{1,5}$/) });

// A page can lose its last pin just after a phone saw it listed, and that is no error.
const emptyPage: VersionedPins = { version: 'empty', pins: [] };

export const archiveRoutes: FastifyPluginAsyncZod<Backend> = async (server, backend) => {
  const { records } = backend;

  server.get(
    '/records',
    {
      schema: {
        summary: 'List or search records',
        querystring: recordQuerySchema,
        response: { 200: recordListSchema },
      },
    },
    request => listRecords(backend, request.query, request.user),
  );

  server.get(
    '/records/available',
    {
      schema: {
        summary: 'Check which records you may still read',
        querystring: availabilityQuerySchema,
        response: { 200: availabilitySchema },
      },
    },
    request => checkAvailability(backend, request.query.ids, request.user),
  );

  server.get(
    '/records/:id',
    {
      schema: {
        summary: 'Read a record',
        params: recordParams,
        response: { 200: archiveRecordSchema },
      },
    },
    request => readRecord(backend, request.params.id, request.user),
  );

  server.post(
    '/records',
    {
      config: { access: 'curator' },
      schema: {
        summary: 'Add a record',
        body: recordContentSchema,
        response: { 201: archiveRecordSchema },
      },
    },
    async (request, reply) => {
      const record = await addRecord(backend, request.body, request.user);
      return reply.code(201).send(record);
    },
  );

  server.put(
    '/records/:id',
    {
      config: { access: 'curator' },
      schema: {
        summary: 'Replace a record, unless it has changed since you read it',
        params: recordParams,
        body: recordEditSchema,
        response: { 200: archiveRecordSchema },
      },
    },
    request => editRecord(backend, request.params.id, request.body, request.user),
  );

  server.get(
    '/countries',
    {
      schema: {
        summary: 'List countries, marking those that have records',
        response: { 200: countryListSchema },
      },
    },
    async () => {
      const codes = new Set(await records.publishedCountryCodes());
      return {
        items: countries.map(country => ({ ...country, hasRecords: codes.has(country.code) })),
      };
    },
  );

  server.get(
    '/map/features',
    {
      schema: {
        summary: "Read the map's routes, ports and expeditions",
        response: { 200: mapFeaturesSchema },
      },
    },
    () => records.publishedMapFeatures(),
  );

  server.get(
    '/map/pages',
    {
      schema: {
        summary: 'List the pages of wreck pins, with their versions',
        response: { 200: pinPageListSchema },
      },
    },
    async () => ({
      pages: await records.listPinPages(),
    }),
  );

  server.get(
    '/map/pages/:page',
    {
      schema: {
        summary: 'Read a page of wreck pins',
        params: pageParams,
        response: { 200: pinPageSchema },
      },
    },
    async request => {
      const page = Number(request.params.page);
      const { version, pins } = (await records.findPinPage(page)) ?? emptyPage;
      return { page, version, ...toColumns(pins) };
    },
  );
};
