from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from collection.models import CollectionVersion
from collection.records import EDGE_SHAPES, SINK_MOUNTS, SINK_SHAPES, Record


class ManifestSerializer(serializers.Serializer[CollectionVersion]):
    version = serializers.IntegerField(min_value=1)
    publishedAt = serializers.DateTimeField(source="published_at")
    currency = serializers.RegexField(r"^[A-Z]{3}$")
    isSample = serializers.BooleanField(source="is_sample")
    shadesUrl = serializers.CharField(source="shades_file.url")
    sinksUrl = serializers.CharField(source="sinks_file.url")
    edgesUrl = serializers.CharField(source="edges_file.url")


class RecordSerializer(serializers.Serializer[Record]):
    id = serializers.CharField()
    name = serializers.CharField()
    active = serializers.BooleanField(help_text="False once the maker has discontinued it.")


class ShadeSerializer(RecordSerializer):
    articleCode = serializers.CharField()
    group = serializers.CharField()
    swatchUrl = serializers.CharField()
    colorHex = serializers.RegexField(r"^#[0-9a-f]{6}$", help_text="The swatch's mean colour.")
    textureWidthMm = serializers.IntegerField(min_value=1)
    textureHeightMm = serializers.IntegerField(min_value=1)
    basePricePerM2 = serializers.FloatField(min_value=0)


class SinkModelSerializer(RecordSerializer):
    mounts = serializers.ListField(child=serializers.ChoiceField(SINK_MOUNTS), min_length=1)
    shape = serializers.ChoiceField(SINK_SHAPES)
    widthMm = serializers.IntegerField(min_value=1)
    depthMm = serializers.IntegerField(min_value=1)
    heightMm = serializers.IntegerField(min_value=1)
    cutoutWidthMm = serializers.IntegerField(min_value=0)
    cutoutDepthMm = serializers.IntegerField(min_value=0)
    cutoutRadiusMm = serializers.IntegerField(min_value=0)
    price = serializers.FloatField(min_value=0)
    imageUrl = serializers.CharField(allow_null=True)


class EdgeProfileSerializer(RecordSerializer):
    shape = serializers.ChoiceField(EDGE_SHAPES)
    radiusMm = serializers.IntegerField(min_value=0)
    pricePerM = serializers.FloatField(min_value=0)
    imageUrl = serializers.CharField(allow_null=True)


RECORD_FILE_SCHEMA = PolymorphicProxySerializer(
    component_name="CollectionRecord",
    serializers=[ShadeSerializer, SinkModelSerializer, EdgeProfileSerializer],
    resource_type_field_name=None,
    many=True,
)
