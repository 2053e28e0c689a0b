import { z } from 'zod';
import { idSchema } from '../../http/schemas';

export const attachmentIdSchema = z.object({ attachmentId: idSchema });

export const binarySchema = z.string().meta({ format: 'binary' });

export const mediaQuerySchema = z.object({
  size: z.literal('thumbnail').optional(),
});

export const storedFileSchema = z.object({ remoteKey: z.string() });
