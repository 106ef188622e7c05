"""Run from the repository's root: server/.venv/bin/python -m scripts.icons"""

from pathlib import Path

from PIL import Image

from .artwork import draw_foreground, draw_icon, draw_silhouette

ROOT_DIRECTORY = Path(__file__).resolve().parents[2]
IOS_ASSETS_DIRECTORY = ROOT_DIRECTORY / "ios/Vanitone/Images.xcassets"
ANDROID_RESOURCES_DIRECTORY = ROOT_DIRECTORY / "android/app/src/main/res"
ANDROID_DENSITIES = {"mdpi": 1, "hdpi": 1.5, "xhdpi": 2, "xxhdpi": 3, "xxxhdpi": 4}
CORNER_RADIUS_PX = 230
LAUNCH_LOGO_SIZE_POINTS = 120


def write_png(
    image: Image.Image, output_path: Path, size_px: float, canvas_size_px: float | None = None
) -> None:
    """Write `image` at `size_px`, centred on a transparent canvas of any `canvas_size_px`."""
    image = image.resize((round(size_px), round(size_px)), Image.Resampling.LANCZOS)
    if canvas_size_px is not None:
        margin = round((canvas_size_px - size_px) / 2)
        canvas = Image.new("RGBA", (round(canvas_size_px), round(canvas_size_px)))
        canvas.paste(image, (margin, margin))
        image = canvas
    output_path.parent.mkdir(parents=True, exist_ok=True)
    image.save(output_path, optimize=True)


def write_ios_images(icon: Image.Image, foreground: Image.Image, logo: Image.Image) -> None:
    icon_directory = IOS_ASSETS_DIRECTORY / "AppIcon.appiconset"
    # The App Store refuses a default icon with an alpha channel.
    write_png(icon.convert("RGB"), icon_directory / "icon.png", 1024)
    write_png(foreground, icon_directory / "icon-dark.png", 1024)
    on_black = Image.alpha_composite(Image.new("RGBA", foreground.size, "black"), foreground)
    write_png(on_black.convert("L").convert("RGB"), icon_directory / "icon-tinted.png", 1024)
    for scale in (2, 3):
        output_path = IOS_ASSETS_DIRECTORY / f"LaunchLogo.imageset/logo@{scale}x.png"
        write_png(logo, output_path, LAUNCH_LOGO_SIZE_POINTS * scale)


def write_android_images(foreground: Image.Image, logo: Image.Image) -> None:
    silhouette = draw_silhouette()
    for density, scale in ANDROID_DENSITIES.items():
        directory = ANDROID_RESOURCES_DIRECTORY / f"mipmap-{density}"
        write_png(logo, directory / "ic_launcher.png", 44 * scale, 48 * scale)
        # An adaptive icon's layers are 108 dp, and launchers keep a central circle of 66 dp.
        write_png(foreground, directory / "ic_launcher_foreground.png", 68 * scale, 108 * scale)
        write_png(silhouette, directory / "ic_launcher_monochrome.png", 68 * scale, 108 * scale)
    # The splash screen's icon is 288 dp, and the system keeps a central circle of 192 dp.
    output_path = ANDROID_RESOURCES_DIRECTORY / "drawable-xxxhdpi/launch_logo.png"
    write_png(logo, output_path, LAUNCH_LOGO_SIZE_POINTS * 4, 288 * 4)


def generate_icons() -> None:
    icon, foreground, logo = draw_icon(), draw_foreground(), draw_icon(CORNER_RADIUS_PX)
    write_ios_images(icon, foreground, logo)
    write_android_images(foreground, logo)
    write_png(icon, ROOT_DIRECTORY / "assets/icon/play-store.png", 512)


if __name__ == "__main__":
    generate_icons()
