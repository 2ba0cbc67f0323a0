import multipart from '@fastify/multipart';
import {
  limits,
  photoSchema,
  Refusal,
  storageKeyOf,
  storedPhotoSchema,
} from '@fluebook/contract';
import { z } from 'zod';
import type { Routes } from '../../context';
import { idParams } from '../../http/input';
import { noContent } from '../../http/replies';
import { addPhoto, findPhoto } from './photos';
import { removePhoto } from './removal';
import { receivePhoto } from './upload';

/** Room for the form's other fields and its boundaries. */
const FORM_BYTES = 16_384;

export const photoRoutes: Routes = async (app, { context: { media } }) => {
  await app.register(multipart, {
    throwFileSizeLimit: false,
    limits: {
      files: 1,
      fileSize: limits.photoBytes,
      fields: 16,
      fieldSize: 256,
    },
  });

  app.post(
    '/photos',
    {
      schema: {
        summary: 'Upload a photo or a signature',
        consumes: ['multipart/form-data'],
        body: photoSchema.extend({ file: z.file().mime('image/jpeg') }),
        response: { 200: storedPhotoSchema },
      },
      // The form is a stream, so `receivePhoto` checks it as it arrives.
      validatorCompiler: () => () => true,
    },
    request => {
      if (
        Number(request.headers['content-length']) >
        limits.photoBytes + FORM_BYTES
      ) {
        throw new Refusal('photo_too_large');
      }
      return receivePhoto(request, media, async (photo, file) => {
        const { measureJpeg } = await import('../../media/jpeg');
        const size = await measureJpeg(file.path);
        await request.asEngineer(sql => addPhoto(sql, photo, size, file));
        return { storageKey: storageKeyOf(photo) };
      });
    },
  );

  app.get(
    '/photos/:id',
    { schema: { summary: 'Get a photo as a JPEG', params: idParams } },
    async (request, reply) => {
      const photo = await request.asEngineer(sql =>
        findPhoto(sql, request.params.id),
      );
      if (!photo) {
        throw new Refusal('photo_not_found');
      }
      return reply.type('image/jpeg').send(media.read(storageKeyOf(photo)));
    },
  );

  app.delete(
    '/photos/:id',
    {
      schema: {
        summary: 'Remove a photo, and ignore any later upload of it',
        params: idParams,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { hadArrived, deleted } = await request.asEngineer(sql =>
        removePhoto(sql, request.params.id),
      );
      if (!hadArrived) {
        throw new Refusal('photo_not_found');
      }
      if (deleted) {
        await media.remove(storageKeyOf(deleted));
      }
      return reply.code(204).send();
    },
  );
};
