import { ShaderMaterial, type IUniform, type Object3D, type ShaderMaterialParameters } from 'three';
import type { Scene } from '../scene';

export type Uniforms = Record<string, IUniform>;

/** One part of the scene. `update` runs before each frame. */
export interface Layer {
  object: Object3D;
  update(scene: Scene): void;
}

export const BLENDED = { transparent: true, premultipliedAlpha: true, depthWrite: false };

export function createUniforms(values: Record<string, unknown>): Uniforms {
  return Object.fromEntries(Object.entries(values).map(([name, value]) => [name, { value }]));
}

export function setUniforms(uniforms: Uniforms, values: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(values)) uniforms[name].value = value;
}

export function createMaterial(
  vertexShader: string,
  fragmentShader: string,
  uniforms: Uniforms,
  parameters?: ShaderMaterialParameters,
): ShaderMaterial {
  return new ShaderMaterial({ vertexShader, fragmentShader, uniforms, ...parameters });
}

/** Shaders position all geometry, so the bounds by which three would cull it are meaningless. */
export function disableCulling<Drawable extends Object3D>(object: Drawable): Drawable {
  object.frustumCulled = false;
  return object;
}

/** Calls `onChange` only when the value differs from that of the previous call. */
export function watchValue<Value>(onChange: (value: Value) => void): (value: Value) => void {
  let previous: Value | undefined;
  return (value) => {
    if (value !== previous) onChange(value);
    previous = value;
  };
}
